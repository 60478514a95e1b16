from handschlag.errors import ForbiddenError
from handschlag.lang.common import PREMIUM_REQUIRED
from handschlag.models.user import User


def require_premium(user: User) -> None:
    if not user.is_premium:
        raise ForbiddenError(PREMIUM_REQUIRED)
