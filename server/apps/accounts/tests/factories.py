import factory

from apps.accounts.models import User
from apps.common.roles import AccessLevel, Role, get_default_access_level
from apps.organisations.tests.factories import OrganisationFactory
from apps.vendors.tests.factories import VendorFactory

PASSWORD = "walk-in-gasket-41"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        abstract = True

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    is_email_verified = True
    name = factory.Sequence(lambda index: f"User {index}")
    password = factory.django.Password(PASSWORD)
    access_level = factory.LazyAttribute(
        lambda user: get_default_access_level(user.role)
    )


class RequesterFactory(UserFactory):
    role = Role.REQUESTER
    organisation = factory.SubFactory(OrganisationFactory)


class ApproverFactory(RequesterFactory):
    role = Role.APPROVER


class ManagerFactory(ApproverFactory):
    access_level = AccessLevel.MANAGER


class BookkeeperFactory(ApproverFactory):
    access_level = AccessLevel.BOOKKEEPER


class VendorUserFactory(UserFactory):
    role = Role.VENDOR
    vendor = factory.SubFactory(VendorFactory)


class TechnicianFactory(VendorUserFactory):
    access_level = AccessLevel.TECHNICIAN


class CoordinatorFactory(UserFactory):
    role = Role.COORDINATOR
