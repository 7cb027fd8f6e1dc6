"""Resolves the category names in an imported spreadsheet."""

from collections import defaultdict
from dataclasses import dataclass
from difflib import get_close_matches

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext as _

from apps.catalog.models import CategoryGroup, ServiceCategory
from apps.catalog.selectors import get_active_categories
from apps.imports.spreadsheets.tables import (
    InvalidRowError,
    normalize_name,
    quote_value,
)


@dataclass(frozen=True)
class CategoryChoice:
    """One category, or a whole group such as "All Refrigeration"."""

    name: str
    categories: list[ServiceCategory]
    is_group: bool


class CategoryIndex:
    """Looks a choice up by its name in any language."""

    def __init__(self, *, includes_groups: bool) -> None:
        categories = list(get_active_categories().order_by("position"))
        self.choices = _build_choices(categories, includes_groups)
        self._choices_by_key: dict[str, CategoryChoice] = {}
        for language, _name in settings.LANGUAGES:
            with translation.override(language):
                for choice in _build_choices(categories, includes_groups):
                    self._add_choice(choice)

    def _add_choice(self, choice: CategoryChoice) -> None:
        self._choices_by_key[normalize_name(choice.name)] = choice
        if choice.is_group:
            # Vendor lists name trades, so "Plumbing" means "All Plumbing".
            group_label = choice.categories[0].get_group_display()
            self._choices_by_key[normalize_name(group_label)] = choice

    def __contains__(self, name: str) -> bool:
        return normalize_name(name) in self._choices_by_key

    def get_choice(self, name: str) -> CategoryChoice:
        key = normalize_name(name)
        if key in self._choices_by_key:
            return self._choices_by_key[key]
        similar_keys = get_close_matches(key, self._choices_by_key, n=1)
        advice = (
            _("Did you mean “%(name)s”?")
            % {"name": self._choices_by_key[similar_keys[0]].name}
            if similar_keys
            else _("The template lists every service.")
        )
        problem = _("There is no service named %(value)s.")
        raise InvalidRowError(f"{problem % {'value': quote_value(name)}} {advice}")


def _build_choices(
    categories: list[ServiceCategory], includes_groups: bool
) -> list[CategoryChoice]:
    categories_by_group = defaultdict(list)
    for category in categories:
        categories_by_group[CategoryGroup(category.group)].append(category)
    choices = []
    for group, members in categories_by_group.items():
        if includes_groups:
            group_name = _("All %(group)s") % {"group": group.label}
            choices.append(CategoryChoice(group_name, members, is_group=True))
        choices += [
            CategoryChoice(category.name, [category], is_group=False)
            for category in members
            if not (includes_groups and category.name == group.label)
        ]
    return choices
