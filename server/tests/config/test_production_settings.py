import os
import runpy
import secrets
import sys
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.settings import base
from topology.processes import run_command

REQUIRED_VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://database.invalid/weltwise",
    "EMAIL_URL": "dummymail://",
    "OPERATOR_EMAILS": "operator@example.com",
    "REDIS_URL": "redis://redis.invalid",
    "S3_BUCKET_NAME": "weltwise-scans",
    "S3_REGION": "us-east-1",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "SERVER_EMAIL": "server@example.com",
    "TRUSTED_PROXY_COUNT": "1",
}


def load_settings(module_name, variables):
    # The production module changes REST_FRAMEWORK, which the running test settings share.
    with patch.dict(os.environ, variables, clear=True), patch.dict(base.REST_FRAMEWORK):
        return runpy.run_path(base.__file__.replace("base.py", f"{module_name}.py"))


def test_deployment_check_has_no_warning():
    arguments = "check --deploy --fail-level=WARNING --settings=config.settings.production"

    output = run_command(
        [sys.executable, "manage.py", *arguments.split()], os.environ | REQUIRED_VARIABLES
    )

    assert "no issues (0 silenced)" in output


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(name):
    variables = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings("production", variables)


def test_blank_variable_counts_as_missing():
    with pytest.raises(ImproperlyConfigured, match="S3_BUCKET_NAME"):
        load_settings("production", REQUIRED_VARIABLES | {"S3_BUCKET_NAME": " "})


def test_cleanup_interval_that_breaks_the_retention_limit_is_refused():
    with pytest.raises(ImproperlyConfigured, match="between 1 and 600, got 3600"):
        load_settings("base", {"CLEANUP_INTERVAL_SECONDS": "3600"})
