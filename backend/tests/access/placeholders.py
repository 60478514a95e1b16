"""Creates the records that the access table names in braces, such as `{vehicle_id}`."""

import re
from uuid import uuid4

from tests.contracts.sample_values import COMPLETE_VALUES
from tests.contracts.support import add_guest, create_host, fill_fields, sign_all
from tests.support.sample_files import upload_attachment, upload_document
from tests.support.sample_records import (
    create_passkey,
    create_vehicle,
    get_id,
    post_appointment,
    post_check,
)
from tests.support.service_histories import create_transfer_code, post_entry, send_history

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


class Placeholders:
    """`{name}` stands for the result of `create_<name>`. The records belong to `owner`."""

    def __init__(self, context, owner, create_account):
        self.context = context
        self.owner = owner
        self.create_account = create_account
        self.value_by_name = {}

    async def get_value(self, name):
        if name not in self.value_by_name:
            self.value_by_name[name] = await getattr(self, f"create_{name}")()
        return self.value_by_name[name]

    async def substitute(self, template):
        for name in PLACEHOLDER_PATTERN.findall(template):
            template = template.replace(f"{{{name}}}", await self.get_value(name))
        return template

    async def create_new_id(self):
        return str(uuid4())

    async def create_sign_in_code(self):
        await self.owner.client.post("/auth/code", json={"email": "erika@example.org"})
        return re.search(r"\d{6}", self.context.mailer.mails[-1].body).group()

    async def create_passkey_id(self):
        return await create_passkey(self.context, self.owner)

    async def create_vehicle_id(self):
        return await create_vehicle(self.owner)

    async def create_appointment_id(self):
        vehicle_id = await self.get_value("vehicle_id")
        return (await post_appointment(self.owner, vehicle_id))["id"]

    async def create_entry_id(self):
        return get_id(await post_entry(self.owner, await self.get_value("vehicle_id")))

    async def create_serviced_vehicle_id(self):
        await self.get_value("entry_id")
        return await self.get_value("vehicle_id")

    async def create_transfer_id(self):
        return get_id(await send_history(self.owner, await self.get_value("serviced_vehicle_id")))

    async def create_received_transfer_code(self):
        seller = await self.create_account("premium")
        vehicle_id = await create_vehicle(seller)
        await post_entry(seller, vehicle_id)
        return await create_transfer_code(seller, vehicle_id)

    async def create_attachment_id(self):
        return get_id(await upload_attachment(self.owner))

    async def create_document_id(self):
        return get_id(await upload_document(self.owner))

    async def create_check_id(self):
        return (await post_check(self.owner))["id"]

    async def create_item_key(self):
        return "bodyRust"

    async def create_step_key(self):
        return "notifyInsurer"

    async def create_notice_kind(self):
        return "insurer"

    async def create_received_invite_code(self):
        host = await create_host(self.context, await self.create_account("premium"))
        return await host.create_invite_code()

    async def create_draft_id(self):
        return (await create_host(self.context, self.owner)).contract_id

    async def create_solo_draft_id(self):
        return (await create_host(self.context, self.owner, mode="solo")).contract_id

    async def create_parties(self):
        seller = await create_host(self.context, self.owner)
        buyer = await add_guest(seller, await self.create_account())
        await fill_fields(COMPLETE_VALUES, seller, buyer)
        return seller, buyer

    async def create_filled_contract_id(self):
        seller, _buyer = await self.get_value("parties")
        return seller.contract_id

    async def create_content_hash(self):
        seller, _buyer = await self.get_value("parties")
        return (await seller.read("/content"))["contentHash"]

    async def create_signed_contract_id(self):
        await sign_all(*await self.get_value("parties"))
        return await self.get_value("filled_contract_id")

    async def create_signed_version_id(self):
        await self.get_value("signed_contract_id")
        seller, _buyer = await self.get_value("parties")
        return (await seller.read("/content"))["sourceId"]

    async def create_amended_contract_id(self):
        contract_id = await self.get_value("signed_contract_id")
        await self.owner.client.post(f"/contracts/{contract_id}/amendment")
        return contract_id
