from django.urls import path

from apps.accounts.views import credentials, email_addresses, profile, team

urlpatterns = [
    path("me", profile.ProfileView.as_view()),
    path("me/password", credentials.PasswordChangeView.as_view()),
    path("me/email", email_addresses.EmailChangeView.as_view()),
    path("me/email/code", email_addresses.VerificationCodeView.as_view()),
    path("me/email/verification", email_addresses.EmailVerificationView.as_view()),
    path("me/pending-email", email_addresses.PendingEmailView.as_view()),
    path("auth/signup", credentials.SignUpView.as_view()),
    path("auth/signin", credentials.SignInView.as_view()),
    path("auth/invite", credentials.InviteAcceptanceView.as_view()),
    path("auth/refresh", credentials.RefreshView.as_view()),
    path("auth/signout", credentials.SignOutView.as_view()),
    path("auth/reset-code", credentials.ResetCodeView.as_view()),
    path("auth/password-reset", credentials.PasswordResetView.as_view()),
    path("members", team.MemberListView.as_view()),
    path("members/<uuid:member_id>", team.MemberView.as_view()),
    path(
        "organisations/<uuid:org_id>/members", team.OrganisationMemberListView.as_view()
    ),
    path("invites", team.InviteListView.as_view()),
    path("invites/<uuid:invite_id>", team.InviteView.as_view()),
    path("invites/<uuid:invite_id>/resend", team.InviteResendView.as_view()),
    path("unverified-users", email_addresses.UnverifiedUserListView.as_view()),
    path(
        "unverified-users/<uuid:user_id>/verification",
        email_addresses.UserVerificationView.as_view(),
    ),
    path(
        "unverified-users/<uuid:user_id>/email",
        email_addresses.UnverifiedEmailView.as_view(),
    ),
]
