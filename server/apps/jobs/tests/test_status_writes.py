"""Scans the server's source for code that sets a job's status."""

import ast
import re
from pathlib import Path

import pytest

import apps

APPS_DIRECTORY = Path(apps.__file__).parent
JOB_OR_JOBS = re.compile(r"(jobs?|Job\.objects)(\(.*\))?(\.\w+\(.*\))*$")


def get_status_write_target(node):
    """Return the expression whose `status` is written by `node`, or None."""
    match node:
        case ast.Attribute(value=target, attr="status", ctx=ast.Store()):
            return target
        case ast.Call(func=ast.Name("save_changes"), args=[target, changes]):
            return target if "'status'" in ast.unparse(changes) else None
        case ast.Call(func=ast.Attribute(value=target, attr="update")):
            names = [keyword.arg for keyword in node.keywords]
            return target if "status" in names else None
    return None


def count_job_status_writes(source):
    targets = filter(None, map(get_status_write_target, ast.walk(ast.parse(source))))
    return sum(bool(JOB_OR_JOBS.search(ast.unparse(target))) for target in targets)


@pytest.mark.parametrize(
    ("source", "expected_count"),
    [
        ("state.job.status = JobStatus.PAID", 1),
        ("save_changes(job, {'status': JobStatus.PAID})", 1),
        ("Job.objects.filter(id=job_id).update(status=JobStatus.PAID)", 1),
        ("vendor.jobs.update(status=JobStatus.PAID)", 1),
        ("job.quotes.update(status=QuoteStatus.SUPERSEDED)", 0),
        ("invoice.status = job.status", 0),
    ],
)
def test_scan_counts_only_writes_to_a_job(source, expected_count):
    assert count_job_status_writes(source) == expected_count


def test_only_apply_transition_sets_a_job_status():
    write_counts = {
        path.relative_to(APPS_DIRECTORY).as_posix(): write_count
        for path in APPS_DIRECTORY.rglob("*.py")
        if "tests" not in path.relative_to(APPS_DIRECTORY).parts
        and (write_count := count_job_status_writes(path.read_text()))
    }

    assert write_counts == {"jobs/workflow/transitions.py": 1}
