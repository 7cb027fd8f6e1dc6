import json
from collections.abc import Sequence
from dataclasses import KW_ONLY, dataclass, field, replace
from urllib.parse import parse_qsl, urlsplit

from tests.api.schema import OPERATIONS_BY_ROUTE, PLACEHOLDER

REQUESTER = ("requester",)
APPROVER = ("approver",)
VENDOR = ("vendor",)
COORDINATOR = ("coordinator",)
RESTAURANT = REQUESTER + APPROVER
ALL_ROLES = RESTAURANT + VENDOR + COORDINATOR
# The vendor's technician with every job, one with none, and one who lost every job.
TECHNICIANS = ("technician", "other_technician", "former_technician")


@dataclass(frozen=True, eq=False)
class Call:
    """A valid request, and the roles that may make it for the dataset's rows.

    Each `{name}` in `request_line` or `body` stands for a value of the dataset.
    """

    request_line: str
    roles: Sequence[str]
    body: dict = field(default_factory=dict)
    _: KW_ONLY
    # The content of the `file` part, which makes the body multipart.
    file: bytes | None = None
    # Needs no session.
    is_public: bool = False
    # A foreign ID matches no row, instead of being rejected.
    is_filter: bool = False
    allowed_statuses: Sequence[int] = (200, 201, 204)

    def __str__(self):
        return self.request_line.partition("?")[0]

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def url(self):
        return self.request_line.split()[1]

    @property
    def path(self):
        return urlsplit(self.url).path

    @property
    def query(self):
        return dict(parse_qsl(urlsplit(self.url).query))

    @property
    def operation(self):
        return OPERATIONS_BY_ROUTE[PLACEHOLDER.sub("*", str(self))]

    @property
    def placeholder_names(self):
        return set(PLACEHOLDER.findall(self.request_line + json.dumps(self.body)))

    def fill_placeholders(self, values):
        def fill_text(text):
            return PLACEHOLDER.sub(lambda match: str(values[match[1]]), text)

        return replace(
            self,
            request_line=fill_text(self.request_line),
            body=json.loads(fill_text(json.dumps(self.body))),
        )
