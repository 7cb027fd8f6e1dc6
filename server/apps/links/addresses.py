"""The two forms of a link path such as `jobs/<id>?tab=quote`."""

from django.conf import settings


def build_app_link(link_path: str) -> str:
    return f"pilotlight://{link_path}"


def build_public_link(link_path: str) -> str:
    """Return the web address of `link_path`, which mail clients and cameras accept.

    An invite's query becomes the fragment, which reaches no server and so no log.
    """
    return f"{settings.PUBLIC_URL}/open/{link_path.replace('invite?', 'invite#', 1)}"
