from apps.accounts.tests.clients import create_client


def get_latest_title(user):
    return create_client(user).get("/notifications").json()["results"][0]["title"]
