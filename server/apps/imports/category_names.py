"""Resolves the category names in an imported spreadsheet."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import chain
from uuid import UUID

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext as _

from apps.catalog.models import CategoryGroup, ServiceCategory
from apps.catalog.selectors import get_active_categories
from apps.common.text import normalize_text
from apps.imports.spreadsheets.columns import normalize_name
from apps.imports.spreadsheets.rows import InvalidRowError, quote_value

# Removing it gives "fridge" and "fridges", or "horno" and "hornos", one stem.
PLURAL_SUFFIX = re.compile(r"(?<=\w\w)[es]{1,4}\b")
# A spreadsheet has "Fryer" where the catalog has "Fryer repair".
REPAIR_WORDS = re.compile(r"^Reparación de | repair$")


@dataclass(frozen=True, eq=False)
class CategoryChoice:
    """One category, or a whole group such as "All Refrigeration"."""

    # In the active language.
    name: str
    categories: list[ServiceCategory]
    is_group: bool

    def get_category_name(self, category_id: UUID) -> str:
        return next(item.name for item in self.categories if item.id == category_id)


class CategoryIndex:
    """Looks a choice up by its name in any language, else by a catalog keyword."""

    def __init__(self, *, includes_groups: bool) -> None:
        categories = list(get_active_categories().order_by("position"))
        choices = _build_choices(categories, includes_groups)
        # A group replaces the category that shares its name.
        self._choices_by_name = {
            _build_key(name): choice
            for choice in sorted(choices, key=lambda choice: choice.is_group)
            for name in _list_names(choice)
        }
        self._choices_by_keyword = _index_keywords(choices)
        # A renamed category keeps its old name as a keyword.
        self._keywords_with_commas = {
            _build_key(keyword)
            for category in categories
            for keyword in chain.from_iterable(category.keywords.values())
            if "," in keyword
        }
        self.choices = [
            choice for choice in choices if self.get_choice(choice.name) is choice
        ]

    def has_name(self, name: str) -> bool:
        key = _build_key(name)
        return key in self._choices_by_name or key in self._keywords_with_commas

    def get_choice(self, name: str) -> CategoryChoice:
        choices = self._list_matches(_build_key(name))
        if len(choices) > 1:
            raise InvalidRowError(
                _("%(value)s fits several services. Use one of these: %(names)s.")
                % {
                    "value": quote_value(name),
                    "names": ", ".join(quote_value(choice.name) for choice in choices),
                }
            )
        if not choices:
            problem = _("There is no service named %(value)s.")
            advice = self._suggest_name(name)
            raise InvalidRowError(f"{problem % {'value': quote_value(name)}} {advice}")
        return choices[0]

    def _list_matches(self, key: str) -> list[CategoryChoice]:
        if key in self._choices_by_name:
            return [self._choices_by_name[key]]
        return self._choices_by_keyword.get(key, [])

    def _suggest_name(self, name: str) -> str:
        keys = [*self._choices_by_name, *self._choices_by_keyword]
        if similar_keys := get_close_matches(_build_key(name), keys, n=1):
            choice = self._list_matches(similar_keys[0])[0]
            return _("Did you mean “%(name)s”?") % {"name": choice.name}
        return _("The template lists every service.")


def _build_key(name: str) -> str:
    return normalize_name(PLURAL_SUFFIX.sub("", normalize_text(name)))


def _list_names(choice: CategoryChoice) -> Iterator[str]:
    category = choice.categories[0]
    for language, _name in settings.LANGUAGES:
        if choice.is_group:
            with translation.override(language):
                # Vendor lists name trades, so "Plumbing" means "All Plumbing".
                names = [category.group_name, _format_group_name(category.group_name)]
            yield from names
        else:
            yield category.names[language]
            yield REPAIR_WORDS.sub("", category.names[language])


def _index_keywords(
    choices: Iterable[CategoryChoice],
) -> dict[str, list[CategoryChoice]]:
    choices_by_keyword = defaultdict(list)
    for choice in choices:
        if not choice.is_group:
            keywords = chain.from_iterable(choice.categories[0].keywords.values())
            for key in set(map(_build_key, keywords)):
                choices_by_keyword[key].append(choice)
    return choices_by_keyword


def _format_group_name(group_name: str) -> str:
    return _("All %(group)s") % {"group": group_name}


def _build_choices(
    categories: list[ServiceCategory], includes_groups: bool
) -> list[CategoryChoice]:
    categories_by_group = defaultdict(list)
    for category in categories:
        categories_by_group[CategoryGroup(category.group)].append(category)
    choices = []
    for group, members in categories_by_group.items():
        if includes_groups:
            group_name = _format_group_name(str(group.label))
            choices.append(CategoryChoice(group_name, members, is_group=True))
        choices += [
            CategoryChoice(category.name, [category], is_group=False)
            for category in members
        ]
    return choices
