from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.imports.tests.spreadsheets import create_csv

HEADER = "label;category;serial;area;installedOn;warrantyEndsOn;replacementCost"


def create_approver_client(location):
    return create_client(ApproverFactory(organisation=location.organisation))


def post_file(location, file, *, client=None, **fields):
    client = client or create_approver_client(location)
    body = {"file": file, "locationId": location.id, **fields}
    return client.post("/equipment/import", body, format="multipart")


def import_lines(location, *lines, **fields):
    return post_file(location, create_csv(HEADER, *lines), **fields).json()


def get_counts(report):
    return report["createdCount"], report["updatedCount"]
