"""WebAuthn registration and authentication with discoverable, user-verifying credentials."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import (
    base64url_to_bytes,
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from handschlag.clock import get_current_time
from handschlag.errors import ConflictError, InvalidInputError, NotFoundError
from handschlag.lang.passkeys import (
    PASSKEY_EXISTS,
    PASSKEY_INVALID,
    PASSKEY_UNKNOWN,
    TOO_MANY_PASSKEYS,
)
from handschlag.models.passkey import Passkey
from handschlag.models.user import User
from handschlag.schemas.passkeys import (
    AddPasskeyRequest,
    AuthenticationCredential,
    AuthenticatorResponse,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
)
from handschlag.services.passkey_challenges import (
    CHALLENGE_LIFETIME,
    consume_challenge,
    issue_challenge,
)
from handschlag.services.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_allowed_origins,
)
from handschlag.settings import Settings

MAX_PASSKEY_COUNT = 20
# The WebAuthn specification's limit, in bytes.
MAX_CREDENTIAL_ID_LENGTH = 1023
TIMEOUT_MILLISECONDS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    """py_webauthn lets built-in exceptions escape for malformed base64, JSON and CBOR."""
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError, AttributeError) as error:
        raise InvalidInputError(PASSKEY_INVALID) from error


def read_challenge(response: AuthenticatorResponse) -> bytes:
    with refuse_invalid_credential():
        return parse_client_data_json(base64url_to_bytes(response.client_data_json)).challenge


async def list_credential_ids(session: AsyncSession, user: User) -> list[bytes]:
    statement = select(Passkey.credential_id).where(Passkey.user_id == user.id)
    return list(await session.scalars(statement))


def require_count_below_limit(passkey_count: int) -> None:
    if passkey_count >= MAX_PASSKEY_COUNT:
        raise InvalidInputError(TOO_MANY_PASSKEYS.format(passkey_count=MAX_PASSKEY_COUNT))


async def create_registration_options(
    settings: Settings, session: AsyncSession, user: User
) -> PasskeyCreationOptions:
    credential_ids = await list_credential_ids(session, user)
    require_count_below_limit(len(credential_ids))
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name=RELYING_PARTY_NAME,
        user_id=user.auth_id.encode(),
        user_name=user.email,
        challenge=await issue_challenge(session, user.id),
        timeout=TIMEOUT_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=value) for value in credential_ids],
    )
    return PasskeyCreationOptions.model_validate(
        {"excludeCredentials": []} | options_to_json_dict(options)
    )


async def register_passkey(
    settings: Settings, session: AsyncSession, user: User, request: AddPasskeyRequest
) -> Passkey:
    challenge = read_challenge(request.credential.response)
    await consume_challenge(session, challenge, user.id)
    require_count_below_limit(len(await list_credential_ids(session, user)))
    with refuse_invalid_credential():
        registration = webauthn.verify_registration_response(
            credential=request.credential.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_allowed_origins(settings),
            require_user_verification=True,
        )
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_LENGTH:
        raise InvalidInputError(PASSKEY_INVALID)
    passkey = await session.scalar(
        insert(Passkey)
        .values(
            user_id=user.id,
            credential_id=registration.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            device_name=request.device_name,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError(PASSKEY_EXISTS)
    return passkey


async def create_sign_in_options(
    settings: Settings, session: AsyncSession
) -> PasskeyRequestOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=await issue_challenge(session, None),
        timeout=TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestOptions.model_validate(options_to_json_dict(options))


async def authenticate_passkey(
    settings: Settings, session: AsyncSession, credential: AuthenticationCredential
) -> User:
    challenge = read_challenge(credential.response)
    await consume_challenge(session, challenge, None)
    with refuse_invalid_credential():
        assertion = parse_authentication_credential_json(credential.model_dump(by_alias=True))
    passkey = await session.scalar(
        select(Passkey).where(Passkey.credential_id == assertion.raw_id).with_for_update()
    )
    if passkey is None:
        raise InvalidInputError(PASSKEY_UNKNOWN)
    user = await session.get_one(User, passkey.user_id)
    if assertion.response.user_handle != user.auth_id.encode():
        raise InvalidInputError(PASSKEY_INVALID)
    with refuse_invalid_credential():
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_allowed_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_current_time()
    return user


async def delete_passkey(session: AsyncSession, user: User, passkey_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.user_id == user.id)
        .returning(Passkey.id)
    )
    if deleted_id is None:
        raise NotFoundError
