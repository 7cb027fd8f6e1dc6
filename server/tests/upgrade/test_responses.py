"""Repeats each GET request that was recorded from 1.0.0, and compares the bodies."""

import hashlib
import json

import pytest
from rest_framework.test import APIClient

from dev.release_dump import RELEASE_DIRECTORY
from tests.upgrade.release import JOB_IDS, get_json

# A recording holds the digest of a signed URL's content instead of the URL.
DIGEST_PREFIX = "sha256:"

RECORDINGS = [
    json.loads(line)
    for line in (RELEASE_DIRECTORY / "responses.jsonl").read_bytes().splitlines()
]


def compute_download_digest(url):
    return DIGEST_PREFIX + hashlib.sha256(APIClient().get(url).getvalue()).hexdigest()


def respell_default_lines(body):
    """Return `body` with "labor" in a job's generated lines. A plan's are stored."""
    if "jobNumber" not in body or "defaultLines" not in body or body["planId"]:
        return body
    lines = [
        line | {"description": line["description"].replace("abour", "abor")}
        for line in body["defaultLines"]
    ]
    return body | {"defaultLines": lines}


def assert_released_values(actual, expected, path="body"):
    """Assert that `actual` equals `expected`, except for added fields and actions."""
    if path.endswith(".allowedActions"):
        assert set(actual) >= set(expected), path
    elif isinstance(expected, dict):
        assert isinstance(actual, dict), path
        assert actual.keys() >= expected.keys(), path
        for key, value in expected.items():
            if key == "stallsAt" and expected["nextStep"] == "pay_invoice":
                # An invoice no longer stalls before its due date.
                assert actual[key] >= value, path
            else:
                assert_released_values(actual[key], value, f"{path}.{key}")
    elif isinstance(expected, list):
        assert len(actual) == len(expected), path
        for index, value in enumerate(expected):
            assert_released_values(actual[index], value, f"{path}[{index}]")
    elif isinstance(expected, str) and expected.startswith(DIGEST_PREFIX):
        assert compute_download_digest(actual) == expected, path
    else:
        assert actual == expected, path


def get_expected_body(recording):
    """Apply the changelog's deliberate changes to the body of `recording`."""
    body = respell_default_lines(recording["body"])
    if recording["user"] == "vendor" and body.get("id") == JOB_IDS["assigned"]:
        # Any repair can now start with a diagnosis visit.
        body = body | {"canSendCallOut": True}
    if recording["user"] == "vendor" and body.get("vendor"):
        return body | {"vendor": body["vendor"] | {"rating": 0, "ratingCount": 0}}
    return body


@pytest.mark.parametrize("recording", RECORDINGS, ids="{user} {path}".format_map)
def test_response_keeps_released_values(recording):
    body = get_json(recording["user"], recording["path"])

    assert_released_values(body, get_expected_body(recording))
