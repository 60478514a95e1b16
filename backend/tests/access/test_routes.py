import json

import pytest
from fastapi.routing import iter_route_contexts

from handschlag.main import create_api
from tests.access.placeholders import PLACEHOLDER_PATTERN, Placeholders
from tests.access.table import RULES
from tests.support.tiers import set_tier

RECORD_RULES = [rule for rule in RULES if PLACEHOLDER_PATTERN.search(rule.route)]


def get_route(rule):
    return rule.route


def remove_parameter_names(route):
    return PLACEHOLDER_PATTERN.sub("{}", route)


@pytest.fixture
def prepare_request(context, owner, create_account):
    async def prepare_rule_request(rule):
        """Create the owner's records that `rule` names, and return the request's arguments."""
        placeholders = Placeholders(context, owner, create_account)
        method, url = (await placeholders.substitute(rule.route)).split()
        body = json.loads(await placeholders.substitute(json.dumps(rule.body)))
        if rule.file_content is None:
            return {"method": method, "url": url, "json": body}
        return {"method": method, "url": url, "data": body, "files": {"file": rule.file_content}}

    return prepare_rule_request


def test_table_lists_every_route():
    served_routes = {
        remove_parameter_names(f"{method} {route.path}")
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods
    }

    assert {remove_parameter_names(rule.route) for rule in RULES} == served_routes


@pytest.mark.parametrize("tier", ["guest", "free", "premium", "lapsed"])
@pytest.mark.parametrize("rule", RULES, ids=get_route)
async def test_tier_receives_the_status_in_the_table(
    context, owner, guest_client, prepare_request, rule, tier
):
    request = await prepare_request(rule)
    if tier != "guest":
        await set_tier(context, owner, tier)
    client = guest_client if tier == "guest" else owner.client

    response = await client.request(**request)

    expected_status = rule.refusal_by_tier.get(tier, rule.admitted_status)
    assert response.status_code == expected_status, response.text


@pytest.mark.parametrize("rule", RECORD_RULES, ids=get_route)
async def test_record_of_another_user_is_not_found(create_account, prepare_request, rule):
    request = await prepare_request(rule)
    other_account = await create_account("premium")

    response = await other_account.client.request(**request)

    assert response.status_code == 404
