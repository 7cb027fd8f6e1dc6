from datetime import UTC, datetime, timedelta

CREATION_TIME = datetime(2027, 1, 11, 14, tzinfo=UTC)
# After the end of the booked visit, and before an emergency's acceptance deadline.
CALL_TIME = CREATION_TIME + timedelta(minutes=30)


class Dataset:
    """The values of one organisation and its vendors, by placeholder name.

    A marker is a private value that occurs nowhere else, so a response can be searched
    for it. `number`, from 1 to 9, makes two datasets' markers distinct.
    """

    def __init__(self, number):
        self.number = number
        # One user of each role, `former_vendor` and the TECHNICIANS.
        self.users = {}
        self.ids = {}
        # The IDs that belong to one user rather than to a company.
        self.personal_ids_by_role = {}
        self.markers = {}
        # A call's other arguments, such as a code or a category.
        self.arguments = {}

    def get_ids(self, role):
        return self.ids | self.personal_ids_by_role[role]

    def get_placeholder_values(self, role):
        return self.arguments | self.markers | self.get_ids(role)

    def add_text_marker(self, name):
        return self.markers.setdefault(name, f"marker{self.number}_{name}")

    def add_email_marker(self, name):
        return self.markers.setdefault(name, f"marker{self.number}_{name}@example.com")

    def add_number_marker(self, name, leading_digits):
        return self.markers.setdefault(name, f"{leading_digits}{self.number}")
