import re

from django import forms
from django.utils import timezone

EXPIRY_PATTERN = re.compile(r"^(0?[1-9]|1[0-2]) */? *(?:20)?([0-9]{2})$")


class CardForm(forms.Form):
    card_number = forms.RegexField(
        r"^(?:[0-9][ -]?){12,19}$",
        strip=True,
        error_messages={
            "required": "Enter the number on the card.",
            "invalid": "A card number has 12 to 19 digits.",
        },
    )
    expiry = forms.RegexField(
        EXPIRY_PATTERN,
        strip=True,
        error_messages={"required": "Enter the expiry.", "invalid": "Use MM/YY."},
    )
    cvc = forms.RegexField(
        r"^[0-9]{3,4}$",
        strip=True,
        error_messages={"required": "Enter the code.", "invalid": "Use 3 or 4 digits."},
    )

    def clean_card_number(self) -> str:
        return re.sub(r"[ -]", "", self.cleaned_data["card_number"])

    def clean_expiry(self) -> tuple[int, int]:
        """Return the four-digit year and the month."""
        [(month, short_year)] = EXPIRY_PATTERN.findall(self.cleaned_data["expiry"])
        expiry = (2000 + int(short_year), int(month))
        today = timezone.localdate()
        if expiry < (today.year, today.month):
            raise forms.ValidationError("This card has expired.")
        return expiry
