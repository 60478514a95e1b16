from typing import Annotated

from pydantic import AfterValidator, EmailStr

from handschlag.schemas.base import Schema, SingleLineText
from handschlag.schemas.user import UserResponse

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: NormalizedEmail


class VerifyRequest(Schema):
    email: NormalizedEmail
    verification_code: SingleLineText


class SignInResponse(Schema):
    token: str
    user: UserResponse
