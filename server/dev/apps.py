from django.apps import AppConfig
from django.db.models.signals import post_save


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        from dev.seed.currencies import add_rates_for_organisation

        post_save.connect(
            add_rates_for_organisation, sender="organisations.Organisation"
        )
