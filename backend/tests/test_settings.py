import pytest
from pydantic import ValidationError

from handschlag.settings import Settings


@pytest.mark.parametrize("secret", ["", "short", "change-me-change-me-change-me-change-me"])
def test_weak_jwt_secret_is_rejected(secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must be a random value"):
        Settings(database_url="postgresql://", storage_directory=".", jwt_secret=secret)
