"""Random sequences of actions by both parties, checked against the contract's invariants."""

import asyncio
from collections import Counter

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from handschlag.errors import ApiError
from tests.contracts.sample_values import COMPLETE_VALUES, HANDOVER_VALUES, LATER_HANDOVER_VALUES
from tests.contracts.support import add_guest, create_host, fill_fields, get_values, sign_all

ROLES = st.sampled_from(["seller", "buyer"])
EDITS = st.sampled_from(
    [
        {"payment.price": "12,500"},
        {"payment.price": "9.900"},
        {"buyer.street": "Deichweg 1"},
        {"buyer.street": ""},
        {"handover.keyCount": "3"},
        {"handover.sellerNotes": "Tank voll"},
        {"agreements.handoverTiming": "now"},
    ]
)
REQUEST_BY_ACTION = {
    "removeGuest": ("DELETE", "/guest"),
    "cancel": ("POST", "/cancel"),
    "amend": ("POST", "/amendment"),
    "discardAmendment": ("DELETE", "/amendment"),
}
# Actions that end a contract wait for this many steps, so that the others get their turn.
MIN_STEPS_BEFORE_END = 10
# The kind and stage of the signing record's entries.
EXPECTED_EVENTS = [
    ("joined", None),
    ("guestRemoved", None),
    ("signaturesCleared", "purchase"),
    ("completed", "purchase"),
    ("amendmentStarted", "purchase"),
    ("amendmentDiscarded", "purchase"),
    ("completed", "handover"),
    ("cancelled", None),
    ("accountDeleted", None),
]


def get_nonempty_values(contract, keys):
    return {key: value for key, value in get_values(contract).items() if key in keys and value}


class ContractMachine(RuleBasedStateMachine):
    def __init__(self, loop, context, create_account, event_counts):
        super().__init__()
        self.run = lambda coroutine: asyncio.run_coroutine_threadsafe(coroutine, loop).result()
        self.context, self.create_account, self.event_counts = context, create_account, event_counts
        self.step_count = 0
        self.content_by_version_id = {}
        self.locked_values_by_version_ids = {}

    @initialize(host_role=ROLES, is_later=st.booleans(), signer_count=st.integers(0, 2))
    def create_contract(self, host_role, is_later, signer_count):
        self.run(self.context.rate_limiter.storage.reset())
        self.values = LATER_HANDOVER_VALUES | HANDOVER_VALUES if is_later else COMPLETE_VALUES
        self.host = self.run(
            create_host(self.context, self.run(self.create_account("premium")), hostRole=host_role)
        )
        self.parties = {host_role: self.host}
        self.add_new_guest()
        self.run(sign_all(*list(self.parties.values())[:signer_count]))
        self.contract = self.read_contract()

    def add_new_guest(self):
        guest = self.run(add_guest(self.host, self.run(self.create_account())))
        self.parties[guest.role] = guest
        self.run(fill_fields(self.values, *self.parties.values()))

    def get_party(self, role=None):
        return self.parties.get(role) or next(iter(self.parties.values()))

    def read_contract(self):
        return self.run(self.get_party().read_state())

    @rule(role=ROLES, values=EDITS)
    def edit(self, role, values):
        party = self.get_party(role)
        editable_keys = self.run(party.read())["editableFieldKeys"]
        try:
            self.run(party.edit(values))
        except ApiError:
            assert not set(values) <= set(editable_keys)
        if not set(values) <= set(editable_keys):
            assert self.read_contract() == self.contract

    @rule(
        roles=st.lists(ROLES, min_size=1, max_size=2, unique=True),
        stage=st.sampled_from(["purchase", "handover"]),
    )
    def sign(self, roles, stage):
        for party in map(self.get_party, roles):
            state_before = self.read_contract()
            content = self.run(party.request("GET", f"/content?stage={stage}")).json()
            response = self.run(party.sign(stage, contentHash=content.get("contentHash", "")))
            if response.is_error:
                assert response.status_code == 409
                assert self.read_contract() == state_before

    def perform_action(self, role, action):
        party = self.get_party(role)
        is_allowed = action in self.run(party.read())["allowedActions"]
        response = self.run(party.request(*REQUEST_BY_ACTION[action]))
        if not is_allowed:
            assert self.read_contract() == self.contract
            return
        assert response.status_code == 200
        if action == "removeGuest":
            guest = self.parties.pop("buyer" if self.host.role == "seller" else "seller")
            assert self.run(guest.request("GET")).status_code == 404

    @rule(role=ROLES, action=st.sampled_from(["removeGuest", "amend", "discardAmendment"]))
    def change_contract(self, role, action):
        self.perform_action(role, action)

    @precondition(lambda self: "invite" in self.contract["allowedActions"])
    @rule()
    def join(self):
        self.add_new_guest()

    @precondition(lambda self: self.step_count > MIN_STEPS_BEFORE_END)
    @rule(role=ROLES)
    def cancel(self, role):
        self.perform_action(role, "cancel")

    @precondition(lambda self: self.step_count > MIN_STEPS_BEFORE_END and len(self.parties) == 2)
    @rule(role=ROLES)
    def delete_account(self, role):
        self.run(self.parties.pop(role).delete_account())
        contract = self.read_contract()
        assert contract["status"] == ("completed" if contract["signedVersions"] else "cancelled")
        assert contract["editableFieldKeys"] == []

    @invariant()
    def check_contract_state(self):
        previous, self.contract = self.contract, self.read_contract()
        self.step_count += 1
        assert self.contract == previous or self.contract["revision"] > previous["revision"]
        assert previous["status"] != "cancelled" or self.contract["status"] == "cancelled"
        if self.contract != previous or self.step_count == 1:
            self.check_signatures_cover_the_current_content()
            self.check_signed_versions_are_immutable()
            self.check_locked_values_are_the_signed_ones()

    def check_signatures_cover_the_current_content(self):
        signature_counts = Counter(signature["stage"] for signature in self.contract["signatures"])
        assert (signature_counts["purchase"] == 2) == (self.contract["status"] == "completed")
        for stage, signature_count in signature_counts.items():
            content = self.run(self.get_party().read("/content", stage=stage))
            assert (
                sum(line["strokes"] is not None for line in content["signatures"])
                == signature_count
            )

    def check_signed_versions_are_immutable(self):
        versions = self.contract["signedVersions"]
        for version in versions:
            content = self.run(
                self.get_party().read(
                    "/content", stage=version["stage"], version=version["version"]
                )
            )
            assert self.content_by_version_id.setdefault(version["id"], content) == content
        assert list(self.content_by_version_id) == [version["id"] for version in versions]

    def check_locked_values_are_the_signed_ones(self):
        if self.contract["status"] == "completed":
            version_ids = tuple(self.content_by_version_id)
            values = get_nonempty_values(self.contract, self.contract["lockedFieldKeys"])
            assert self.locked_values_by_version_ids.setdefault(version_ids, values) == values

    def teardown(self):
        if self.step_count:
            entries = self.run(self.get_party().read("/record"))["entries"]
            self.event_counts.update((entry["kind"], entry["stage"]) for entry in entries)


async def test_invariants_hold_for_any_sequence_of_actions(context, create_account):
    loop, event_counts = asyncio.get_running_loop(), Counter()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: ContractMachine(loop, context, create_account, event_counts),
        settings=settings(
            max_examples=15, stateful_step_count=16, suppress_health_check=[HealthCheck.too_slow]
        ),
    )

    # Without these, the invariants would hold trivially.
    assert set(EXPECTED_EVENTS) - set(event_counts) == set()
