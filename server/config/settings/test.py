"""The development settings, independent of the limits in a developer's `.env`."""

from config.settings.development import *  # noqa: F403

ADMINS = [("Operator", "operator@example.com")]
SCAN_RATE_LIMIT_PER_CUSTOMER = "10000/hour"
SCAN_RATE_LIMIT_PER_IP = "10000/hour"
DELETE_RATE_LIMIT_PER_IP = "10000/hour"
