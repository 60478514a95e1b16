"""The WebAuthn schemas follow the specification's JSON forms, in which bytes are base64url."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from handschlag.schemas.base import Schema, SingleLineText

Base64Url = Annotated[str, StringConstraints(max_length=20_000, pattern=r"^[A-Za-z0-9_-]*={0,2}$")]


class RelyingParty(Schema):
    id: str
    name: str


class PasskeyUser(Schema):
    id: str
    name: str
    display_name: str


class CredentialParameters(Schema):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(Schema):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(Schema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(Schema):
    rp: RelyingParty
    user: PasskeyUser
    challenge: str
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(Schema):
    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class AuthenticatorResponse(Schema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class Credential(Schema):
    id: Base64Url
    raw_id: Base64Url
    type: Literal["public-key"]


class RegistrationCredential(Credential):
    response: AttestationResponse


class AuthenticationCredential(Credential):
    response: AssertionResponse


class AddPasskeyRequest(Schema):
    credential: RegistrationCredential
    device_name: SingleLineText


class PasskeySignInRequest(Schema):
    credential: AuthenticationCredential


class PasskeyResponse(Schema):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime | None
