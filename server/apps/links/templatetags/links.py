from django.template import Library

from apps.links.addresses import build_public_link

register = Library()
register.filter(build_public_link)
