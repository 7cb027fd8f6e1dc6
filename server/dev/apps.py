from django.apps import AppConfig
from django.db.models.signals import post_save


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        from dev.seed.fallback_vendor import (
            add_postcode_of_location,
            add_rates_for_organisation,
        )

        post_save.connect(
            add_rates_for_organisation, sender="organisations.Organisation"
        )
        post_save.connect(add_postcode_of_location, sender="organisations.Location")
