from apps.accounts.tests.clients import create_client


def post_message(scenario, user, text="On the way.", **body):
    return create_client(user).post(f"{scenario.url}/messages", {"text": text, **body})


def list_messages(scenario, user):
    return create_client(user).get(f"{scenario.url}/messages").json()["results"]


def list_texts(scenario, user):
    return [message["text"] for message in list_messages(scenario, user)]
