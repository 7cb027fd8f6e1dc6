"""The users and IDs of the dump, and API calls with its stored access tokens."""

from rest_framework.test import APIClient

from dev.release_dump import read_manifest

MANIFEST = read_manifest()
JOB_IDS = MANIFEST["jobIds"]
USERS = MANIFEST["users"]


def create_client(user_key):
    access_token = USERS[user_key]["accessToken"]
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def get_json(user_key, path):
    response = create_client(user_key).get(path)
    assert response.status_code == 200, response.content
    return response.json()


def post_json(path, body, *, user_key=None):
    client = create_client(user_key) if user_key else APIClient()
    return client.post(path, body, format="json")


def get_job(job_key):
    return get_json("approver", f"/jobs/{JOB_IDS[job_key]}")


def post_job_action(user_key, job_key, action_path, body):
    path = f"/jobs/{JOB_IDS[job_key]}/{action_path}"
    response = post_json(path, body, user_key=user_key)
    assert response.status_code == 200, response.content
    return response.json()
