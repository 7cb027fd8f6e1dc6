from http import HTTPStatus

from django.utils.translation import gettext as _

from apps.common.errors import ApiError, ConflictError, UnavailableError


class CardDeclinedError(ApiError):
    """The provider declined the charge, so the card was certainly not charged."""

    status = HTTPStatus.PAYMENT_REQUIRED

    def __init__(self, reason: str) -> None:
        super().__init__("payment_declined", reason)


class OtherCardPendingError(ConflictError):
    """The invoice may already have been charged to the card that ends in `last4`."""

    def __init__(self, last4: str) -> None:
        message = _("A payment with the card ending %(last4)s is still pending.")
        super().__init__("payment_pending", message % {"last4": last4})


class GatewayTimeoutError(ApiError):
    """The provider did not respond, so the outcome of a charge is unknown."""

    status = HTTPStatus.GATEWAY_TIMEOUT

    def __init__(self) -> None:
        super().__init__(
            "gateway_timeout",
            _("The card provider didn't answer. Try again: you won't pay twice."),
        )


class GatewayNotConfiguredError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "gateway_not_configured",
            _("Card payment isn't set up. Pay the vendor by check or bank transfer."),
        )
