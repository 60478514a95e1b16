"""The German legal text. `summary` is a non-binding English explanation outside the hash.

docs/contract-template.md gives the legal basis. A change of `text` changes the content hash of
every open contract, and leaves signed versions as they are.
"""

from dataclasses import dataclass


@dataclass(frozen=True)
class Clause:
    key: str
    text: str
    summary: str


SALE = Clause(
    "clause.sale",
    "Der Verkäufer verkauft dem Käufer das folgende gebrauchte Fahrzeug. Er handelt dabei als "
    "Privatperson und nicht in Ausübung einer gewerblichen oder selbständigen beruflichen "
    "Tätigkeit.",
    "The seller sells this used vehicle to the buyer as a private person, not as a business.",
)
NOT_A_PRIVATE_SALE = Clause(
    "clause.sale",
    "Der Verkäufer hat angegeben, nicht als Privatperson zu verkaufen. Diese Vorlage ist für "
    "einen solchen Verkauf nicht geeignet.",
    "The seller has stated that this is not a private sale. This template does not fit it.",
)
RENTED_BATTERY = Clause(
    "clause.rentedBattery",
    "Die Antriebsbatterie gehört ihrem Vermieter und wird nicht mitverkauft. Die Übernahme des "
    "Mietvertrags regeln die Parteien gesondert mit dem Vermieter.",
    "The drive battery is rented and is not part of the sale. You arrange the transfer of the "
    "rental with the battery's owner.",
)
AMENDMENT = Clause(
    "clause.amendment",
    "Diese Fassung ersetzt die Fassung {previous_version} dieses Vertrags, sobald beide Parteien "
    "sie unterschrieben haben. Bereits erbrachte Leistungen werden angerechnet.",
    "This version replaces the previous one once you have both signed it. Anything already paid "
    "or handed over counts towards it.",
)
DEPOSIT = Clause(
    "clause.deposit",
    "Die Anzahlung ist mit Abschluss dieses Vertrags fällig und wird auf den Kaufpreis "
    "angerechnet.",
    "The deposit is due on signing and counts towards the price.",
)
PAYMENT = Clause(
    "clause.payment",
    "Soweit dieser Vertrag keinen anderen Zahlungstermin nennt, ist der Kaufpreis Zug um Zug "
    "gegen Übergabe des Fahrzeugs zu zahlen.",
    "The price is due when the vehicle is handed over, unless the contract names another date.",
)
RETENTION_OF_TITLE = Clause(
    "clause.retentionOfTitle",
    "Der Verkäufer behält sich das Eigentum am Fahrzeug bis zur vollständigen Zahlung des "
    "Kaufpreises vor (§ 449 BGB). Bis dahin darf er die Zulassungsbescheinigung Teil II "
    "zurückbehalten; für die Ummeldung stellt er sie der Zulassungsbehörde zur Verfügung.",
    "Ownership passes only when the price is paid in full. Until then the seller may keep part "
    "II of the registration certificate, but must make it available for the re-registration.",
)
GUARANTEES = Clause(
    "clause.guarantees",
    "Der Verkäufer garantiert, dass die Angaben in diesem Abschnitt zutreffen. Als Unfallschaden "
    "gilt auch ein reparierter Schaden; ausgenommen sind nur ganz geringfügige Lackschäden.",
    "The seller guarantees the statements in this section and is liable if they are wrong. "
    "Repaired damage counts as an accident too, except for very minor paint damage.",
)
KNOWLEDGE = Clause(
    "clause.knowledge",
    "Die Angaben in diesem Abschnitt macht der Verkäufer wahrheitsgemäß nach seiner Kenntnis. "
    "Sie sind weder eine Garantie noch eine Vereinbarung über die Beschaffenheit des Fahrzeugs. "
    "Die hier beschriebenen Mängel und Schäden sind dem Käufer bekannt.",
    "The seller makes these statements truthfully, as far as they know. They are not guaranteed, "
    "and that includes the mileage. The buyer knows of the defects and damage listed here.",
)
LIABILITY_EXCLUSION = Clause(
    "clause.liabilityExclusion",
    "Das Fahrzeug wird unter Ausschluss der Haftung für Sachmängel verkauft, soweit die beiden "
    "folgenden Absätze nichts anderes bestimmen.",
    "The seller is not liable for defects of the vehicle, with the exceptions that follow.",
)
DAMAGES_EXCEPTION = Clause(
    "clause.damagesException",
    "Der Ausschluss gilt nicht für Schäden aus der Verletzung des Lebens, des Körpers oder der "
    "Gesundheit, die auf einer vorsätzlichen oder fahrlässigen Pflichtverletzung des Verkäufers, "
    "seines gesetzlichen Vertreters oder seines Erfüllungsgehilfen beruhen. Er gilt auch nicht "
    "für sonstige Schäden, die auf einer vorsätzlichen oder grob fahrlässigen Pflichtverletzung "
    "des Verkäufers, seines gesetzlichen Vertreters oder seines Erfüllungsgehilfen beruhen.",
    "The seller stays liable for injury to life, body or health, and for other damage caused "
    "intentionally or by gross negligence, also by someone acting for the seller.",
)
CONCEALMENT_EXCEPTION = Clause(
    "clause.concealmentException",
    "Der Ausschluss gilt ferner nicht, soweit der Verkäufer einen Mangel arglistig verschwiegen "
    "oder eine Garantie übernommen hat (§ 444 BGB) oder soweit dem Fahrzeug eine vereinbarte "
    "Beschaffenheit fehlt.",
    "The seller also stays liable for defects that they fraudulently concealed, for what they "
    "guaranteed, and for a condition that you agreed on.",
)
ASSIGNMENT = Clause(
    "clause.assignment",
    "Stehen dem Verkäufer wegen Mängeln des Fahrzeugs noch Ansprüche gegen Dritte zu, etwa gegen "
    "einen früheren Verkäufer, eine Werkstatt oder aus einer Garantie, tritt er sie mit dem "
    "Übergang des Eigentums an den Käufer ab, soweit sie übertragbar sind. Der Käufer nimmt die "
    "Abtretung an.",
    "Any claims for defects that the seller still has against others, such as a dealer, a "
    "workshop or a warranty, pass to the buyer with ownership.",
)
REREGISTRATION = Clause(
    "clause.reregistration",
    "Der Käufer meldet das Fahrzeug unverzüglich, spätestens {deadline} nach der Übergabe, auf "
    "sich um oder setzt es außer Betrieb. Kraftfahrzeugsteuer und Versicherungsbeiträge, die der "
    "Verkäufer für die Zeit nach der Übergabe tragen muss, erstattet ihm der Käufer.",
    "The buyer re-registers or deregisters the vehicle without delay, at the latest by this "
    "deadline, and refunds any tax and insurance that the seller pays for the time after the "
    "handover.",
)
SALE_NOTICES = Clause(
    "clause.saleNotices",
    "Der Verkäufer zeigt den Verkauf nach der Übergabe unverzüglich der Zulassungsbehörde und "
    "seinem Kraftfahrzeugversicherer an und teilt ihnen dazu Namen und Anschrift des Käufers mit.",
    "After the handover the seller reports the sale, with the buyer's name and address, to the "
    "registration office and the insurer.",
)
NOT_REGISTERED = Clause(
    "clause.notRegistered",
    "Das Fahrzeug ist nicht zugelassen. Für Zulassung, Versicherung und Überführung sorgt der "
    "Käufer auf eigene Kosten.",
    "The vehicle is not registered. The buyer arranges and pays for registration, insurance and "
    "transport.",
)
LATER_HANDOVER = Clause(
    "clause.laterHandover",
    "Der Verkäufer übergibt das Fahrzeug mit Schlüsseln und Fahrzeugpapieren am vereinbarten Tag; "
    "der Käufer nimmt es an diesem Tag ab. Bis dahin behandelt der Verkäufer es sorgfältig und "
    "teilt dem Käufer neue Schäden unverzüglich mit. Die Parteien halten die Übergabe in einem "
    "gesonderten Protokoll fest.",
    "The vehicle, its keys and its papers change hands on the agreed day. Until then the seller "
    "looks after it and reports any new damage. You sign a separate handover protocol on the day.",
)
HANDOVER_RECEIPT = Clause(
    "clause.handoverReceipt",
    "Der Käufer bestätigt, das Fahrzeug sowie die genannten Schlüssel und Unterlagen erhalten zu "
    "haben. Der Verkäufer bestätigt, den genannten Betrag einschließlich einer etwaigen Anzahlung "
    "erhalten zu haben.",
    "The buyer confirms having received the vehicle and the listed keys and documents. The seller "
    "confirms having received the stated amount, including any deposit.",
)
PASSING_OF_RISK = Clause(
    "clause.passingOfRisk",
    "Mit der Übergabe geht die Gefahr des zufälligen Untergangs und der zufälligen "
    "Verschlechterung des Fahrzeugs auf den Käufer über (§ 446 BGB).",
    "From the handover on, the buyer bears the risk of accidental loss or damage.",
)
FINAL_TERMS = Clause(
    "clause.finalTerms",
    "Besondere Vereinbarungen der Parteien gehen den vorformulierten Bestimmungen dieses Vertrags "
    "vor. Es gilt deutsches Recht. Maßgeblich ist der deutsche Wortlaut.",
    "Your own additional terms take priority over the standard clauses. German law applies, and "
    "only the German text is binding.",
)
PROTOCOL_REFERENCE = Clause(
    "clause.protocolReference",
    "Dieses Protokoll hält die Übergabe des Fahrzeugs aus dem folgenden Kaufvertrag fest. Es "
    "ändert den Kaufvertrag nicht.",
    "This protocol records the handover under the purchase contract named here. It does not "
    "change that contract.",
)
REGISTRATION_OFFICE_NOTICE = Clause(
    "clause.registrationOfficeNotice",
    "Der Verkäufer teilt hiermit nach § 15 Abs. 5 FZV mit, dass er das folgende Fahrzeug an den "
    "oben genannten Käufer veräußert hat.",
    "The seller tells the registration office that this vehicle was sold to this buyer.",
)
INSURER_NOTICE = Clause(
    "clause.insurerNotice",
    "Der Verkäufer zeigt hiermit nach § 97 VVG an, dass er das folgende Fahrzeug an den oben "
    "genannten Käufer veräußert hat. Er bittet um Bestätigung und um Abrechnung des Beitrags.",
    "The seller tells the insurer that this vehicle was sold to this buyer, and asks for "
    "confirmation and a final premium statement.",
)
CERTIFICATE_RECEIPT = Clause(
    "clause.certificateReceipt",
    "Der Käufer bestätigt mit seiner Unterschrift, dass ihm das Fahrzeug und die "
    "Zulassungsbescheinigung wie oben angegeben übergeben wurden.",
    "The buyer confirms having received the vehicle and the registration certificate as listed.",
)

SOLO_NOTE = (
    "Beide Parteien unterschreiben auf demselben Gerät. Die Angaben beider Parteien wurden über "
    "das Benutzerkonto des {host_label}s erfasst."
)
