from functools import partial

from apps.accounts.tests.calls import LOCATION, ORGANISATION
from apps.accounts.tests.factories import PASSWORD
from apps.files.tests.factories import PDF_CONTENT, encode_image
from tests.api.calls import ALL_ROLES, APPROVER, COORDINATOR, VENDOR, Call
from tests.api.dataset.builder import VERIFICATION_CODE

PublicCall = partial(Call, roles=ALL_ROLES, is_public=True)

CREDENTIALS = {"email": "{member_email}", "password": PASSWORD}
NEW_USER = {"email": "new@example.com", "password": PASSWORD, "name": "Ana"}
INVITE = {"email": "new@example.com"}

CALLS = [
    PublicCall("GET /health"),
    PublicCall("GET /auth/regions"),
    PublicCall("GET /auth/legal-links"),
    PublicCall("POST /auth/device-removal", body={"pushToken": "token"}),
    PublicCall(
        "POST /auth/signup",
        body=NEW_USER | {"organisation": ORGANISATION, "location": LOCATION},
    ),
    PublicCall("POST /auth/signin", body=CREDENTIALS),
    PublicCall(
        "POST /auth/invite",
        body=NEW_USER | {"email": "{invite_email}", "code": "{invite_code}"},
    ),
    PublicCall("POST /auth/refresh", body={"refreshToken": "{refresh_token}"}),
    PublicCall("POST /auth/signout", body={"refreshToken": "{refresh_token}"}),
    PublicCall("POST /auth/reset-code", body={"email": "{member_email}"}),
    PublicCall(
        "POST /auth/password-reset", body=CREDENTIALS | {"code": "{reset_code}"}
    ),
    # Profile
    Call("GET /me", ALL_ROLES),
    Call("PATCH /me", ALL_ROLES, {"name": "Ana"}),
    Call(
        "POST /me/password",
        ALL_ROLES,
        {"currentPassword": PASSWORD, "newPassword": "grease-trap-lid-72"},
    ),
    Call(
        "POST /me/email", ALL_ROLES, {"email": "new@example.com", "password": PASSWORD}
    ),
    Call("POST /me/email/code", ALL_ROLES),
    Call("POST /me/email/verification", ALL_ROLES, {"code": VERIFICATION_CODE}),
    Call("DELETE /me/pending-email", ALL_ROLES),
    Call("GET /me/deletion", APPROVER),
    Call("POST /me/deletion", ALL_ROLES, {"password": PASSWORD}),
    # Teams
    Call("GET /members", APPROVER + COORDINATOR + VENDOR),
    Call("GET /members?vendorId={vendor}", COORDINATOR + VENDOR),
    Call("PATCH /members/{member}", APPROVER, {"role": "requester"}),
    Call(
        "PATCH /members/{member}",
        APPROVER,
        {"role": "requester", "locationIds": ["{location}"]},
    ),
    Call("PATCH /members/{technician}", COORDINATOR, {"accessLevel": "office"}),
    Call("PATCH /members/{vendor_member}", COORDINATOR, {"accessLevel": "technician"}),
    Call("DELETE /members/{member}", APPROVER),
    Call("DELETE /members/{vendor_member}", COORDINATOR),
    Call("DELETE /members/{technician}", VENDOR + COORDINATOR),
    Call("GET /invites", APPROVER + COORDINATOR + VENDOR),
    Call("GET /invites?vendorId={vendor}", COORDINATOR + VENDOR),
    Call("POST /invites", APPROVER, INVITE | {"role": "approver"}),
    Call(
        "POST /invites",
        APPROVER,
        INVITE
        | {"role": "approver", "accessLevel": "manager", "locationIds": ["{location}"]},
    ),
    Call("POST /invites", COORDINATOR, INVITE | {"role": "coordinator"}),
    Call(
        "POST /invites",
        COORDINATOR + VENDOR,
        INVITE | {"role": "vendor", "vendorId": "{vendor}"},
    ),
    Call("POST /invites/{invite}/resend", APPROVER),
    Call("POST /invites/{vendor_invite}/resend", COORDINATOR + VENDOR),
    Call("DELETE /invites/{invite}", APPROVER),
    Call("DELETE /invites/{vendor_invite}", COORDINATOR + VENDOR),
    Call("GET /change-log", APPROVER),
    Call("GET /unverified-users", COORDINATOR),
    Call(
        "POST /unverified-users/{unverified_user}/verification",
        COORDINATOR,
        {"email": "new@example.com"},
    ),
    Call("DELETE /unverified-users/{unverified_user}/email", COORDINATOR),
    # Notifications
    Call("GET /notifications?pageSize=200", ALL_ROLES),
    Call("GET /notifications/{own_notification}", ALL_ROLES),
    Call(
        "POST /notifications/read", ALL_ROLES, {"notificationId": "{own_notification}"}
    ),
    Call("POST /notifications/read", ALL_ROLES, {"jobId": "{quoted_job}"}),
    Call("GET /me/unread-counts", ALL_ROLES),
    Call("GET /me/unread-counts?jobId={quoted_job}", ALL_ROLES),
    Call("GET /me/notification-settings", ALL_ROLES),
    Call(
        "POST /me/notification-settings",
        ALL_ROLES,
        {"topic": "jobs", "channel": "push", "isEnabled": False},
    ),
    Call("PUT /me/device", ALL_ROLES, {"pushToken": "token"}),
    # Over HTTP, this route only asks for a WebSocket.
    Call("GET /events", ALL_ROLES, allowed_statuses=[400]),
    # Files
    Call("POST /photos", ALL_ROLES, file=encode_image()),
    Call("POST /documents", ALL_ROLES, file=PDF_CONTENT),
    PublicCall("GET /files/{job_photo}?{signed_query}"),
]
