from datetime import datetime

from handschlag.schemas.base import Schema


class HealthResponse(Schema):
    server_time: datetime
