from copy import deepcopy

import pytest

from scans.rate_limits import get_rate_limiter


@pytest.fixture(autouse=True)
def isolate_state(transactional_db, settings, tmp_path):
    """A request closes its database connection, so a test cannot run inside one transaction."""
    storages = deepcopy(settings.STORAGES)
    storages["default"]["OPTIONS"]["location"] = tmp_path / "media"
    settings.STORAGES = storages
    get_rate_limiter().storage.reset()
