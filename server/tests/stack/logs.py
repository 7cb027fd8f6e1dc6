import json


def find_log_entries(service, response):
    request_id = response.headers["X-Request-ID"]
    lines = service.read_log().splitlines()
    return [json.loads(line) for line in lines if request_id in line]
