from apps.imports.tests.spreadsheets import create_csv

HEADER = "Vendor;Services;ZIP codes;Hourly rate;After-hours rate;Trip fee;E-mail"


def build_line(
    name="Coldline", categories="Sink repair", postcodes="10013", rate="110", email=""
):
    return f"{name};{categories};{postcodes};{rate};165;75;{email}"


def post_file(client, file, **fields):
    return client.post("/vendors/import", {"file": file, **fields}, format="multipart")


def import_lines(client, *lines, **fields):
    return post_file(client, create_csv(HEADER, *lines), **fields).json()
