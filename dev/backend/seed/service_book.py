from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.tiers import Tier
from handschlag.context import AppContext
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle
from handschlag.services.storage import store_file

DEALER = "Autohaus am Park"
WORKSHOP = "Kfz-Meister Huber"
FIRST_YEAR_WITH_RECEIPTS = 2025

# Date, mileage in km, workshop, description, cost in cents.
ENTRIES_BY_MODEL = {
    "Golf Variant": [
        ("2020-03-09", 11_820, DEALER, "Erste Inspektion", 24_900),
        ("2021-03-15", 21_340, DEALER, "Inspektion mit Ölwechsel", 31_250),
        ("2022-03-21", 30_115, DEALER, "Inspektion und Bremsflüssigkeit", 38_990),
        ("2022-10-17", 38_760, "Reifen Sommer", "Vier Winterreifen", 56_400),
        ("2023-04-03", 45_980, DEALER, "Große Inspektion\nZündkerzen und alle Filter neu", 54_830),
        ("2024-03-12", 54_410, WORKSHOP, "Ölwechsel und HU", 34_600),
        ("2025-02-06", 63_275, WORKSHOP, "Batterie erneuert", 26_650),
        ("2026-03-18", 74_105, DEALER, "Inspektion mit Ölwechsel\nLonglife 0W-20, 4 Liter", 32_900),
        ("2026-11-03", 82_640, WORKSHOP, "Bremsen vorn erneuert\nScheiben und Beläge", 41_280),
    ],
    "Zoe": [
        ("2023-06-12", 14_300, "Autohaus Lindner", "Wartung A", 13_900),
        ("2025-06-16", 25_480, "Autohaus Lindner", "Wartung B mit Batteriecheck", 27_450),
    ],
    "Fabia": [
        ("2024-05-14", 71_200, "Autoservice Kaya", "Inspektion mit Ölwechsel", 28_700),
        ("2026-05-19", 91_850, "Autoservice Kaya", "Zahnriemen und Wasserpumpe", 68_900),
    ],
}


def draw_receipt(entry: ServiceEntry, file_format: str) -> BytesIO:
    image = Image.new("RGB", (620, 877), "white")
    draw = ImageDraw.Draw(image)
    draw.text((50, 60), entry.workshop or "", fill="black", font_size=34)
    draw.line((50, 120, 570, 120), fill="black", width=2)
    total = f"{(entry.cost_cents or 0) / 100:.2f}".replace(".", ",")
    lines = [
        f"Rechnung vom {entry.date:%d.%m.%Y}",
        f"Kilometerstand: {entry.mileage_km} km",
        f"Arbeit und Material: {total} EUR",
        "Betrag dankend erhalten.",
    ]
    draw.multiline_text((50, 160), "\n".join(lines), fill="black", font_size=22, spacing=18)
    output = BytesIO()
    image.save(output, file_format)
    return output


async def attach_receipt(
    context: AppContext, session: AsyncSession, vehicle: Vehicle, entry: ServiceEntry
) -> None:
    """The dealer sends PDFs; the other receipts are photographed."""
    is_pdf = entry.workshop == DEALER
    receipt = Attachment(
        owner_id=vehicle.owner_id,
        service_entry_id=entry.id,
        kind="receipt",
        mime="application/pdf" if is_pdf else "image/jpeg",
        file_name=f"Rechnung {entry.date}.pdf" if is_pdf else None,
    )
    await store_file(context, session, receipt, draw_receipt(entry, "PDF" if is_pdf else "JPEG"))


async def seed_service_book(
    context: AppContext, session: AsyncSession, users: dict[Tier, User]
) -> None:
    for vehicle in (await session.scalars(select(Vehicle))).all():
        for day, mileage_km, workshop, description, cost in ENTRIES_BY_MODEL.get(vehicle.model, []):
            entry = ServiceEntry(
                vehicle_id=vehicle.id,
                date=date.fromisoformat(day),
                mileage_km=mileage_km,
                workshop=workshop,
                description=description,
                cost_cents=cost,
            )
            session.add(entry)
            await session.flush()
            if entry.date.year >= FIRST_YEAR_WITH_RECEIPTS:
                await attach_receipt(context, session, vehicle, entry)
