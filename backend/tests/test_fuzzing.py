"""Schemathesis generates valid and invalid requests from openapi.json, as a premium user."""

import asyncio
from pathlib import Path

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error

from tests.access.placeholders import PLACEHOLDER_PATTERN, Placeholders
from tests.access.table import RULES

EXAMPLE_COUNT = 20
TIMEOUT_SECONDS = 30
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
# Otherwise many invalid requests would only lack their token.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATION_BY_ROUTE = {
    PLACEHOLDER_PATTERN.sub("{}", operation.label): operation
    for operation in (result.ok() for result in SCHEMA.get_all_operations())
}


def get_operation(rule):
    return OPERATION_BY_ROUTE[PLACEHOLDER_PATTERN.sub("{}", rule.route)]


def has_input(rule):
    """The access tests already call the routes whose only input is a record's ID."""
    operation = get_operation(rule)
    has_key = any(not parameter.name.endswith("_id") for parameter in operation.path_parameters)
    return bool(operation.body or operation.query or has_key)


def build_strategy(rule, path_ids):
    return st.one_of(
        get_operation(rule).as_strategy(mode, path_parameters=path_ids or None)
        for mode in schemathesis.GenerationMode
    )


async def create_path_ids(placeholders, rule):
    names = PLACEHOLDER_PATTERN.findall(get_operation(rule).path)
    return {
        name: await placeholders.get_value(placeholder)
        for name, placeholder in zip(names, PLACEHOLDER_PATTERN.findall(rule.route), strict=True)
        if name.endswith("_id")
    }


async def create_body_references(placeholders, rule):
    """Return the body's properties that name an existing record, code or hash."""
    return {
        name: await placeholders.substitute(value)
        for name, value in (rule.body or {}).items()
        if isinstance(value, str) and PLACEHOLDER_PATTERN.fullmatch(value) and value != "{new_id}"
    }


@pytest.mark.parametrize("rule", list(filter(has_input, RULES)), ids=lambda rule: rule.route)
async def test_generated_request_causes_no_server_error(context, create_account, server_url, rule):
    owner = await create_account("premium")
    placeholders = Placeholders(context, owner, create_account)
    # A generated ID would end every request at its 404.
    path_ids = await create_path_ids(placeholders, rule)
    references = await create_body_references(placeholders, rule)
    session = requests.Session()
    session.trust_env = False
    loop = asyncio.get_running_loop()

    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(build_strategy(rule, path_ids))
    def send_request(case):
        if references and isinstance(case.body, dict):
            case.body |= references
        reset = asyncio.run_coroutine_threadsafe(context.rate_limiter.storage.reset(), loop)
        reset.result(TIMEOUT_SECONDS)
        case.call_and_validate(
            base_url=server_url,
            session=session,
            timeout=TIMEOUT_SECONDS,
            headers={"Authorization": f"Bearer {owner.token}"},
            checks=[not_a_server_error],
        )

    with session:
        await asyncio.to_thread(send_request)
