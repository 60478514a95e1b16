import json
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import UploadFile
from PIL import Image, ImageDraw, ImageFilter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.tiers import Tier, set_tier
from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.models.check import CheckItemStatus
from handschlag.models.user import User
from handschlag.schemas.attachment import AttachmentUpload
from handschlag.schemas.check import CheckCreateRequest, CheckItemCreateRequest
from handschlag.services.attachments import create_attachment
from handschlag.services.checks import create_check

CHECKLIST_PATH = Path(__file__).parents[3] / "mobile/config/checklistEntries.json"

Findings = dict[str, tuple[CheckItemStatus, str | None]]

OCTAVIA_FINDINGS: Findings = {
    "invoices": ("notice", "Rechnungen erst ab 2023."),
    "scratches": ("notice", "Ladekante zerkratzt."),
    "bodyRust": ("defect", "Hinten links, etwa 3 cm, Lack wirft Blasen."),
    "roof": ("notApplicable", None),
    "tireCondition": ("notice", "Sommerreifen von 2020."),
}
FOCUS_FINDINGS: Findings = {
    "mileageHistory": ("defect", "HU-Bericht von 2025 nennt 11.000 km mehr als der Tacho."),
    "serviceRecord": ("notice", "Kein Eintrag zwischen 2021 und 2024."),
    "colorMatch": ("notice", "Beifahrertür etwas dunkler."),
    "bodyRust": ("defect", "Schweller rechts, handbreit."),
    "oilLeaks": ("defect", "Ölwanne feucht, ein Tropfen an der Schraube."),
    "interiorWear": ("notice", "Lenkrad stark abgegriffen."),
    "airConditioning": ("unchecked", None),
    "clutch": ("defect", "Rutscht im fünften Gang."),
}
COROLLA_FINDINGS: Findings = {
    "rims": ("notice", "Bordsteinspur vorn rechts."),
    "roof": ("notApplicable", None),
    "keys": ("notice", "Zweitschlüssel braucht eine neue Batterie."),
}
LEON_FINDINGS: Findings = {
    "glass": ("defect", "Steinschlag im Sichtfeld."),
    "treadDepth": ("notice", "Vorn etwa 3 mm."),
    "brakeDiscs": ("notice", "Vorn deutlicher Rand."),
    "structuralRust": ("unchecked", None),
    "underseal": ("unchecked", None),
    "brakeLines": ("unchecked", None),
}

# Make, model, drivetrain, first registration, mileage in km, price in euros, location.
Car = tuple[str, str, str, str, int, int, str]

OCTAVIA: Car = ("Škoda", "Octavia", "diesel", "2019-05", 96_400, 14_900, "Augsburg")
FOCUS: Car = ("Ford", "Focus", "petrol", "2018-03", 88_000, 9_750, "Dachau")
COROLLA: Car = ("Toyota", "Corolla", "hybrid", "2020-09", 61_200, 19_400, "Freising")
LEON: Car = ("Seat", "Leon", "petrol", "2019-11", 104_800, 12_990, "Rosenheim")


def build_items(findings: Findings, answered_count: int | None) -> list[CheckItemCreateRequest]:
    """Answer the first `answered_count` items, or all: OK unless `findings` says otherwise."""
    items = []
    for category, entries in json.loads(CHECKLIST_PATH.read_text()).items():
        for entry in entries:
            if entry.get("requires") != "chargingPort":
                status, note = findings.get(entry["key"], ("ok", None))
                items.append(
                    CheckItemCreateRequest(
                        key=entry["key"], category=category, status=status, note=note
                    )
                )
    return items[:answered_count]


def build_check(
    car: Car, findings: Findings, age_days: int, answered_count: int | None = None
) -> CheckCreateRequest:
    make, model, drivetrain, first_registration_month, mileage_km, price_euros, location = car
    return CheckCreateRequest.model_validate(
        {
            "id": uuid4(),
            "title": f"{make} {model}, {first_registration_month[:4]}",
            "date": get_current_time().date() - timedelta(days=age_days),
            "location": location,
            "status": "finished" if answered_count is None else "inProgress",
            "make": make,
            "model": model,
            "drivetrain": drivetrain,
            "gearbox": "automatic" if drivetrain == "hybrid" else "manual",
            "asking_price_cents": price_euros * 100,
            "mileage_km": mileage_km,
            "first_registration_month": first_registration_month,
            "items": build_items(findings, answered_count),
        }
    )


def draw_rusty_wheel_arch() -> BytesIO:
    image = Image.new("RGB", (1200, 900), "#5b7590")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((120, 300, 1080, 1260), fill="#15171a", outline="#7890a8", width=24)
    canvas.ellipse((220, 400, 980, 1160), fill="#2b2d30")
    canvas.ellipse((360, 540, 840, 1020), fill="#c4c8cc", outline="#8b9095", width=18)
    for x, y, radius in ((850, 340, 44), (905, 385, 34), (800, 312, 24), (950, 432, 18)):
        canvas.ellipse((x - radius, y - radius, x + radius, y + radius), fill="#8a4a22")
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(3)).save(output, "JPEG")
    return output


async def upload_rust_photo(context: AppContext, session: AsyncSession, user: User) -> UUID:
    upload = AttachmentUpload(id=uuid4(), kind="photo", file=UploadFile(draw_rusty_wheel_arch()))
    return (await create_attachment(context, session, user.id, upload)).id


async def seed_checks(context: AppContext, session: AsyncSession, users: dict[Tier, User]) -> None:
    for body in (
        build_check(LEON, LEON_FINDINGS, age_days=15),
        build_check(FOCUS, FOCUS_FINDINGS, age_days=8),
        build_check(COROLLA, COROLLA_FINDINGS, age_days=3),
        build_check(OCTAVIA, OCTAVIA_FINDINGS, age_days=0, answered_count=41),
    ):
        for item in body.items:
            if (item.key, item.status) == ("bodyRust", "defect"):
                item.attachment_ids = [await upload_rust_photo(context, session, users["premium"])]
        await create_check(context, session, users["premium"], body)

    # This check dates from before the lapse.
    set_tier(users["lapsed"], "premium")
    await create_check(context, session, users["lapsed"], build_check(LEON, LEON_FINDINGS, 30))
    set_tier(users["lapsed"], "lapsed")
