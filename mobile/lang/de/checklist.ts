export default {
  registrationPart1: {
    title: 'Zulassungsbescheinigung Teil I',
    question: 'Liegt der Fahrzeugschein im Original vor?',
    hint: 'Lass dir die Zulassungsbescheinigung Teil I zeigen, keine Kopie und kein Foto. Marke, Modell und Kennzeichen müssen zum Auto passen.',
  },
  registrationPart2: {
    title: 'Zulassungsbescheinigung Teil II',
    question: 'Liegt der Fahrzeugbrief im Original vor?',
    hint: 'Ohne die Zulassungsbescheinigung Teil II kannst du das Auto nicht ummelden. Liegt sie bei einer Bank, ist es meist noch finanziert.',
  },
  sellerIdentity: {
    title: 'Ausweis und Halter',
    question: 'Verkauft der eingetragene Halter selbst?',
    hint: 'Vergleiche den Ausweis mit dem Namen in Teil II. Verkauft jemand anderes, ist das nur mit schriftlicher Vollmacht des Halters in Ordnung.',
  },
  vinMatch: {
    title: 'Fahrgestellnummer',
    question: 'Stimmt die FIN am Auto mit den Papieren überein?',
    hint: 'Vergleiche alle 17 Zeichen mit Feld E. Die Nummer ist ins Blech geschlagen, oft im Motorraum, und steht meist auch unten in der Frontscheibe.',
  },
  certificateNumber: {
    title: 'Nummer von Teil II',
    question: 'Gehören Teil I und Teil II zusammen?',
    hint: 'In Feld 16 von Teil I steht die Nummer von Teil II. Weicht sie ab, kann eines der Papiere veraltet oder falsch sein.',
  },
  securityCodes: {
    title: 'Sicherheitscodes',
    question: 'Sind die Sicherheitscodes noch verdeckt?',
    hint: 'Neuere Papiere und Kennzeichenplaketten tragen abgedeckte Codes für die Online-Zulassung. Ein freigelegter Code macht das Dokument ungültig.',
  },
  keeperCount: {
    title: 'Zahl der Halter',
    question: 'Stimmt die Zahl der Halter mit der Anzeige überein?',
    hint: 'Teil II nennt die letzten beiden Halter und die Zahl der Vorhalter. Frag bei häufigen oder sehr schnellen Wechseln nach dem Grund.',
  },
  inspectionReport: {
    title: 'Hauptuntersuchung',
    question: 'Ist die HU gültig und liegt der Bericht vor?',
    hint: 'Vergleiche die Plakette am hinteren Kennzeichen mit Teil I. Lies im letzten Bericht die Mängel und Hinweise.',
  },
  serviceRecord: {
    title: 'Serviceheft',
    question: 'Ist die Wartung lückenlos belegt?',
    hint: 'Prüfe Datum, Kilometerstand und Stempel jeder Inspektion. Bei einem digitalen Serviceheft lass dir einen Ausdruck geben.',
  },
  invoices: {
    title: 'Rechnungen',
    question: 'Gibt es Rechnungen für Wartung und Reparaturen?',
    hint: 'Kennzeichen oder FIN auf den Rechnungen müssen zu diesem Auto gehören. Frag bei Lack- und Karosseriearbeiten nach dem Anlass.',
  },
  mileageHistory: {
    title: 'Kilometerstand in den Belegen',
    question: 'Passt der Kilometerstand zu allen Belegen?',
    hint: 'In HU-Berichten, Rechnungen und Serviceheft muss er stetig steigen und unter dem Tachostand liegen. Sieh auch auf den Ölwechselzettel.',
  },
  modifications: {
    title: 'Umbauten',
    question: 'Sind alle Umbauten genehmigt?',
    hint: 'Fremde Felgen, Fahrwerk, Auspuff oder mehr Leistung brauchen eine Genehmigung oder Eintragung. Lass dir die Nachweise zeigen.',
  },
  conformityAndManual: {
    title: 'CoC und Anleitung',
    question: 'Sind CoC-Papier und Anleitung dabei?',
    hint: 'Das CoC ist die Übereinstimmungsbescheinigung des Herstellers und nennt auch die erlaubten Reifengrößen. Es liegt oft in der Bordmappe.',
  },
  recalls: {
    title: 'Rückrufe',
    question: 'Sind alle Rückrufe erledigt?',
    hint: 'Frag nach Schreiben des Herstellers und nach Werkstattbelegen. Eine Vertragswerkstatt kann offene Aktionen mit der FIN nachsehen.',
  },
  batteryCertificate: {
    title: 'Batteriezertifikat',
    question: 'Belegt ein Zertifikat eine gesunde Batterie?',
    hint: 'Der Gesundheitszustand (SoH) sollte aus einem aktuellen, unabhängigen Test stammen und klar über der Garantiegrenze liegen. Vergleiche die FIN.',
  },
  batteryWarranty: {
    title: 'Batteriegarantie',
    question: 'Läuft die Garantie auf die Batterie noch?',
    hint: 'Lies Laufzeit und Kilometergrenze in den Garantiebedingungen nach. Oft gilt sie nur, wenn keine Inspektion fehlt.',
  },
  batteryOwnership: {
    title: 'Eigentum an der Batterie',
    question: 'Gehört die Batterie zum Auto?',
    hint: 'Bei manchen Modellen ist sie nur gemietet und kostet jeden Monat. Lass dir den Kaufbeleg oder den Mietvertrag zeigen.',
  },
  chargingHistory: {
    title: 'Ladeverhalten',
    question: 'Wurde die Batterie schonend geladen?',
    hint: 'Frag nach dem Ladealltag oder sieh in die App des Herstellers. Ständiges Schnellladen und langes Stehen mit voller oder leerer Batterie lassen sie altern.',
  },
  colorMatch: {
    title: 'Farbton',
    question: 'Haben alle Teile denselben Farbton?',
    hint: 'Geh bei Tageslicht mit ein paar Metern Abstand um das trockene Auto. Ein Blechteil mit anderem Ton oder Glanz ist wohl nachlackiert.',
  },
  overspray: {
    title: 'Lacknebel',
    question: 'Sind Gummis und Leisten frei von Lackspuren?',
    hint: 'Sieh dir Dichtungen, Radkästen und Türfalze an. Farbnebel und fühlbare Abklebekanten verraten eine Nachlackierung.',
  },
  panelGaps: {
    title: 'Spaltmaße',
    question: 'Sind die Spaltmaße gleichmäßig?',
    hint: 'Vergleiche die Fugen an Haube, Türen und Heckklappe links und rechts. Schiefe oder ungleiche Spalte deuten auf einen Unfall hin.',
  },
  wingBolts: {
    title: 'Kotflügelschrauben',
    question: 'Sind die Schrauben der Kotflügel unberührt?',
    hint: 'Öffne die Haube und sieh dir die Schrauben an Kotflügeln und Scharnieren an. Abgeplatzter Lack zeigt, dass das Teil ausgebaut war.',
  },
  dents: {
    title: 'Dellen und Hagelschäden',
    question: 'Ist das Blech frei von Dellen?',
    hint: 'Schau flach an den Seiten entlang und über Dach und Haube. In der Spiegelung erkennst du auch kleine Hageldellen.',
  },
  scratches: {
    title: 'Kratzer',
    question: 'Ist der Lack frei von tiefen Kratzern?',
    hint: 'Prüfe Stoßfänger, Türkanten und Ladekante. Bleibt dein Fingernagel hängen, reicht Polieren nicht mehr.',
  },
  bodyRust: {
    title: 'Rost an Radläufen und Schwellern',
    question: 'Sind Radläufe und Schweller frei von Rost?',
    hint: 'Fahre mit dem Finger an der Innenkante entlang. Blasen im Lack deuten auf Rost darunter hin.',
  },
  glass: {
    title: 'Scheiben',
    question: 'Sind die Scheiben frei von Rissen und Steinschlag?',
    hint: 'Sieh von innen und außen durch die Frontscheibe. Bei Schäden im Sichtfeld oder am Rand muss sie meist getauscht werden.',
  },
  lamps: {
    title: 'Beleuchtung',
    question: 'Sind alle Leuchten klar und funktionieren sie?',
    hint: 'Lass Abblend-, Fern- und Bremslicht, Blinker und Rückfahrlicht einschalten. Achte auf Risse, matte Gläser und Wasser im Gehäuse.',
  },
  doors: {
    title: 'Türen und Schlösser',
    question: 'Schließen alle Türen und Klappen sauber?',
    hint: 'Öffne und schließe jede einmal, auch die Tankklappe oder Ladeklappe. Verriegle dann das Auto und zieh an allen Griffen.',
  },
  seals: {
    title: 'Dichtungen',
    question: 'Sind die Dichtungen weich und unbeschädigt?',
    hint: 'Drück auf die Gummis an Türen, Fenstern und Heckklappe. Durch Risse und lose Stellen dringt Wasser ein.',
  },
  roof: {
    title: 'Schiebedach oder Verdeck',
    question: 'Funktioniert das Schiebedach oder Verdeck?',
    hint: 'Öffne und schließe es einmal ganz. Achte auf Ruckeln, Risse und Wasserflecken am Dachhimmel.',
  },
  treadDepth: {
    title: 'Profiltiefe',
    question: 'Haben alle Reifen genug Profil?',
    hint: 'Vorgeschrieben sind 1,6 mm, ratsam mindestens 3 mm. Verschwindet der goldene Rand einer 1-Euro-Münze in der Rille, sind es etwa 3 mm.',
  },
  tireCondition: {
    title: 'Alter und Zustand der Reifen',
    question: 'Sind die Reifen jung und unbeschädigt?',
    hint: 'Die letzten vier Ziffern der DOT-Nummer nennen Woche und Jahr, etwa 1423. Achte auf Risse und Beulen, besonders ab sechs Jahren.',
  },
  tireWear: {
    title: 'Reifenverschleiß',
    question: 'Sind die Reifen gleichmäßig abgefahren?',
    hint: 'Schlag die Lenkung ein und vergleiche Innen- und Außenkante. Einseitiger Abrieb spricht für eine verstellte Spur oder einen Fahrwerksschaden.',
  },
  rims: {
    title: 'Felgen und Felgenschloss',
    question: 'Sind die Felgen unbeschädigt?',
    hint: 'Such am Rand nach Dellen, Rissen und tiefen Bordsteinspuren. Gibt es Felgenschlösser, muss der Adapter dabei sein.',
  },
  chargingCables: {
    title: 'Ladekabel und Ladedose',
    question: 'Sind Ladekabel und Ladedose unbeschädigt?',
    hint: 'Sieh dir alle Kabel auf ganzer Länge an, ohne die Kontakte zu berühren. Achte auf Quetschungen, Verfärbungen und Schmorspuren.',
  },
  structuralRust: {
    title: 'Rost an tragenden Teilen',
    question: 'Sind die tragenden Teile frei von Durchrostung?',
    hint: 'Leuchte von der Seite auf Längsträger, Achsen und Wagenheberaufnahmen. Flugrost ist normal, blättriges Blech nicht. Leg dich nie unter ein Auto auf dem Wagenheber.',
  },
  underseal: {
    title: 'Unterbodenschutz',
    question: 'Ist der Unterboden frei von frisch überdeckten Stellen?',
    hint: 'Frischer, tiefschwarzer Unterbodenschutz kann Rost oder Reparaturen verbergen. Frag nach der Rechnung und nach Fotos von vorher.',
  },
  underbodyDamage: {
    title: 'Verformungen und Schweißnähte',
    question: 'Ist der Unterboden frei von Knicken und Flickstellen?',
    hint: 'Vergleiche die linke mit der rechten Seite. Gestauchte Träger und grobe Schweißnähte deuten auf einen schweren Schaden hin.',
  },
  underbodyLeaks: {
    title: 'Flüssigkeitsverlust',
    question: 'Ist es unter dem Auto trocken?',
    hint: 'Such nach Flecken am Stellplatz und nach Tropfen an der Verkleidung. Klares Wasser von der Klimaanlage ist harmlos.',
  },
  exhaust: {
    title: 'Auspuff',
    question: 'Ist der Auspuff dicht und fest?',
    hint: 'Wackle am kalten Endrohr: Nichts darf anschlagen. Ruß an Nähten und Verbindungen zeigt undichte Stellen.',
  },
  rubberBoots: {
    title: 'Achsmanschetten',
    question: 'Sind die Gummimanschetten dicht?',
    hint: 'Schlag die Lenkung ganz ein und leuchte hinter die Vorderräder. Die Faltenbälge dürfen weder rissig noch fettig sein.',
  },
  suspension: {
    title: 'Stoßdämpfer und Federn',
    question: 'Sind Stoßdämpfer und Federn in Ordnung?',
    hint: 'Das Auto soll auf ebenem Boden gerade stehen. Such im Radkasten nach öligen Dämpfern und gebrochenen Federenden.',
  },
  brakeDiscs: {
    title: 'Bremsscheiben und Beläge',
    question: 'Haben Bremsscheiben und Beläge noch Reserve?',
    hint: 'Sieh durch die Felgen. Tiefe Riefen, ein hoher Rand an der Scheibe oder Beläge unter etwa 3 mm bedeuten einen baldigen Wechsel.',
  },
  brakeLines: {
    title: 'Bremsleitungen',
    question: 'Sind Bremsleitungen und Schläuche intakt?',
    hint: 'Leuchte in jeden Radkasten. Die Leitungen dürfen nicht verrostet, die Schläuche nicht rissig oder feucht sein. Fahr im Zweifel nicht los.',
  },
  batteryHousing: {
    title: 'Batteriegehäuse',
    question: 'Ist das Batteriegehäuse unbeschädigt?',
    hint: 'Leuchte unter den Wagenboden und such nach Dellen, Rissen und tiefen Schleifspuren. Fass orangefarbene Hochvoltkabel nie an.',
  },
  brakeCorrosion: {
    title: 'Rost an den Bremsen',
    question: 'Sind die Bremsscheiben blank?',
    hint: 'Wer mit dem Elektromotor verzögert, nutzt die Bremsen selten. Breite Rostringe und Narben, vor allem hinten, können bei der HU auffallen.',
  },
  coldEngine: {
    title: 'Kalter Motor',
    question: 'Ist der Motor bei deiner Ankunft kalt?',
    hint: 'Halte die Hand vorsichtig über den Motor. Ein vorgewärmter Motor kann Startprobleme und Geräusche verbergen.',
  },
  engineWash: {
    title: 'Motorwäsche',
    question: 'Sieht der Motorraum ungewaschen aus?',
    hint: 'Etwas Staub ist normal und ein gutes Zeichen. Eine frische Wäsche kann undichte Stellen verbergen.',
  },
  oilLevel: {
    title: 'Ölstand',
    question: 'Stimmt der Ölstand?',
    hint: 'Zieh den Messstab, wisch ihn ab und miss erneut: Das Öl soll zwischen den Marken stehen. Ohne Messstab zeigt es der Bordcomputer.',
  },
  oilCap: {
    title: 'Belag am Öldeckel',
    question: 'Ist der Öldeckel innen frei von hellem Schleim?',
    hint: 'Schraub ihn bei stehendem Motor ab. Heller Schleim kann von Kurzstrecken kommen, aber auch von einer defekten Zylinderkopfdichtung.',
  },
  oilLeaks: {
    title: 'Ölverlust',
    question: 'Ist der Motor außen trocken?',
    hint: 'Leuchte die Dichtkanten rund um Motor und Getriebe ab. Nasse, glänzende Stellen und Tropfen zeigen Ölverlust.',
  },
  coolant: {
    title: 'Kühlmittel',
    question: 'Ist das Kühlmittel klar und aufgefüllt?',
    hint: 'Der Stand im Behälter soll zwischen Min und Max liegen, ohne Ölfilm oder Rostfarbe. Öffne den Deckel nie, solange er warm ist.',
  },
  hoses: {
    title: 'Schläuche',
    question: 'Sind die Schläuche dicht und geschmeidig?',
    hint: 'Such nach Rissen, Beulen und Klebeband. Helle Krusten an den Schellen sind getrocknetes Kühlmittel.',
  },
  brakeFluid: {
    title: 'Bremsflüssigkeit',
    question: 'Ist die Bremsflüssigkeit hell und aufgefüllt?',
    hint: 'Lies den Stand von außen am Behälter ab. Sie wird meist alle zwei Jahre gewechselt: Frag nach dem Beleg.',
  },
  belts: {
    title: 'Riemen und Zahnriemenwechsel',
    question: 'Sind die Riemen intakt und rechtzeitig gewechselt?',
    hint: 'Such bei stehendem Motor nach Rissen und Fransen. Hat der Motor einen Zahnriemen, vergleiche den letzten Wechsel mit dem Wartungsplan.',
  },
  starterBattery: {
    title: '12-Volt-Batterie',
    question: 'Ist die 12-Volt-Batterie in gutem Zustand?',
    hint: 'Sie soll fest sitzen, mit sauberen Polen und ohne Wölbung. Frag nach dem Alter: Viele halten etwa fünf bis sechs Jahre.',
  },
  engineBayDamage: {
    title: 'Unfall- und Marderspuren',
    question: 'Ist der Motorraum frei von Unfall- und Marderspuren?',
    hint: 'Achte auf geknicktes Blech und geklebte Scheinwerferhalter. Zerfetzte Dämmung und Bissspuren an Kabeln stammen vom Marder.',
  },
  odor: {
    title: 'Geruch',
    question: 'Riecht der Innenraum neutral?',
    hint: 'Steig ein und schließ die Türen. Moder deutet auf Feuchtigkeit hin, und starker Duft soll oft Rauch oder Tiergeruch überdecken.',
  },
  carpets: {
    title: 'Feuchte Teppiche',
    question: 'Sind die Teppiche trocken?',
    hint: 'Heb die Fußmatten an und drück in allen Fußräumen auf den Teppich. Auch von innen beschlagene Scheiben verraten Nässe.',
  },
  spareWheelWell: {
    title: 'Reserveradmulde',
    question: 'Ist die Mulde im Kofferraum trocken und unverformt?',
    hint: 'Heb den Ladeboden an. Wasser und Rost zeigen ein Leck, gewelltes Blech einen Heckschaden.',
  },
  seats: {
    title: 'Sitze',
    question: 'Sind die Sitze intakt und verstellbar?',
    hint: 'Probier jede Verstellung und klapp die Rückbank um. Sieh auch unter Schonbezüge.',
  },
  interiorWear: {
    title: 'Abnutzung',
    question: 'Passt die Abnutzung zum Kilometerstand?',
    hint: 'Sieh dir Lenkrad, Pedale und Fahrersitz an. Sind sie bei wenigen Kilometern abgegriffen oder auffällig neu, frag nach.',
  },
  seatBelts: {
    title: 'Sicherheitsgurte',
    question: 'Funktionieren alle Gurte?',
    hint: 'Zieh jeden ganz heraus, such nach Fransen und steck ihn ein. Bei einem Ruck muss er sperren und danach von selbst aufrollen.',
  },
  trim: {
    title: 'Verkleidungen',
    question: 'Sind Armaturenbrett und Verkleidungen unbeschädigt?',
    hint: 'Achte auf Risse, Bohrlöcher und lose Teile. Schief sitzende Airbag-Abdeckungen können von einem Unfall stammen.',
  },
  warningLamps: {
    title: 'Kontrollleuchten',
    question: 'Gehen die Kontrollleuchten an und wieder aus?',
    hint: 'Mit der Zündung müssen Leuchten wie Airbag und ABS angehen und spätestens nach dem Start erlöschen. Bleibt eine dunkel, kann sie stillgelegt sein.',
  },
  heating: {
    title: 'Heizung und Gebläse',
    question: 'Funktionieren Heizung und Gebläse?',
    hint: 'Schalte alle Stufen durch, auch Sitz- und Heckscheibenheizung. Nach einigen Minuten Betrieb muss warme Luft kommen.',
  },
  airConditioning: {
    title: 'Klimaanlage',
    question: 'Kühlt die Klimaanlage?',
    hint: 'Stell sie auf die niedrigste Temperatur: Die Luft soll bald kalt werden und nicht muffig riechen. Nahe dem Gefrierpunkt schaltet sie oft nicht ein.',
  },
  windowsAndMirrors: {
    title: 'Fenster und Spiegel',
    question: 'Funktionieren Fensterheber und Spiegel?',
    hint: 'Fahr jedes Fenster ganz herunter und wieder hoch. Verstelle beide Spiegel und probier gleich die Wischer aus.',
  },
  infotainment: {
    title: 'Infotainment und Einparkhilfe',
    question: 'Funktionieren Radio, Display und Einparkhilfe?',
    hint: 'Probier Lautsprecher, Navigation und die Verbindung zum Handy. Leg für Kamera und Sensoren den Rückwärtsgang ein.',
  },
  keys: {
    title: 'Schlüssel',
    question: 'Sind alle Schlüssel da?',
    hint: 'Üblich sind mindestens zwei. Öffne und starte das Auto mit jedem, denn Ersatz ist teuer.',
  },
  emergencyKit: {
    title: 'Notfallausrüstung',
    question: 'Ist die Notfallausrüstung vollständig?',
    hint: 'Warndreieck, Warnweste und Verbandkasten sind Pflicht. Sieh auch nach Reserverad oder Pannenset und nach den Ablaufdaten.',
  },
  displayedRange: {
    title: 'Angezeigte Reichweite',
    question: 'Ist die angezeigte Reichweite plausibel?',
    hint: 'Rechne sie mit dem Ladestand auf 100 % hoch und vergleiche mit Praxiswerten des Modells. Kälte und Fahrstil senken sie deutlich.',
  },
  driveFormalities: {
    title: 'Führerschein und Versicherung',
    question: 'Sind Führerschein und Versicherung geklärt?',
    hint: 'Das Auto muss zugelassen sein oder ein Kurzzeitkennzeichen tragen. Halte vor der Fahrt schriftlich fest, wer bei einem Schaden zahlt.',
  },
  coldStart: {
    title: 'Kaltstart',
    question: 'Springt der kalte Motor sofort an?',
    hint: 'Starte selbst, ohne Gas und mit offenem Fenster. Langes Orgeln oder Rasseln in den ersten Sekunden ist ein Warnzeichen.',
  },
  idle: {
    title: 'Leerlauf',
    question: 'Läuft der Motor im Stand ruhig?',
    hint: 'Die Drehzahl soll nach kurzer Zeit sinken und dann gleich bleiben. Schalte Licht und Gebläse zu: Er darf nicht schütteln.',
  },
  engineNoise: {
    title: 'Motorgeräusche',
    question: 'Läuft der Antrieb ohne auffällige Geräusche?',
    hint: 'Lass das Radio aus und hör beim Beschleunigen und Ausrollen hin. Klopfen, Rasseln oder Heulen gehört in eine Werkstatt.',
  },
  exhaustSmoke: {
    title: 'Abgas',
    question: 'Ist das Abgas frei von Rauch?',
    hint: 'Lass jemanden kurz Gas geben und sieh zum Auspuff. Dampf bei Kälte ist normal, blauer, schwarzer oder anhaltend weißer Rauch nicht.',
  },
  acceleration: {
    title: 'Beschleunigung',
    question: 'Beschleunigt das Auto gleichmäßig?',
    hint: 'Beschleunige nach dem Warmfahren auf freier Strecke einmal kräftig. Es darf weder ruckeln noch plötzlich Leistung verlieren.',
  },
  clutch: {
    title: 'Kupplung',
    question: 'Greift die Kupplung sauber?',
    hint: 'Beim Anfahren darf sie nicht rupfen. Gib im hohen Gang Gas: Steigt nur die Drehzahl und nicht das Tempo, rutscht sie.',
  },
  gearChanges: {
    title: 'Schaltung',
    question: 'Wechseln die Gänge sauber?',
    hint: 'Fahr alle Gänge durch, auch rückwärts. Ein Schaltgetriebe darf nicht kratzen, eine Automatik nicht rucken oder zögern.',
  },
  straightRunning: {
    title: 'Geradeauslauf',
    question: 'Fährt das Auto sauber geradeaus?',
    hint: 'Halte das Lenkrad auf ebener, freier Straße locker. Es soll gerade stehen, nicht zur Seite ziehen und auch bei höherem Tempo nicht zittern.',
  },
  steering: {
    title: 'Lenkung',
    question: 'Reagiert die Lenkung ohne Spiel?',
    hint: 'Schon kleine Bewegungen müssen an den Rädern ankommen. Fahr langsam einen engen Kreis in beide Richtungen und achte auf Knacken.',
  },
  braking: {
    title: 'Bremswirkung',
    question: 'Bremst das Auto kräftig und gerade?',
    hint: 'Sag Bescheid und brems auf freier Strecke einmal deutlich. Das Pedal soll fest sein, und nichts darf ziehen, rubbeln oder schleifen.',
  },
  parkingBrake: {
    title: 'Feststellbremse',
    question: 'Hält die Feststellbremse?',
    hint: 'Halte an einer Steigung, zieh sie an und löse vorsichtig die Fußbremse. Das Auto darf nicht rollen.',
  },
  suspensionNoise: {
    title: 'Fahrwerksgeräusche',
    question: 'Bleibt das Fahrwerk auf schlechter Straße leise?',
    hint: 'Fahr langsam über Pflaster oder Schwellen und hör auf Poltern. Ein Brummen, das mit dem Tempo steigt, kann ein Radlager sein.',
  },
  alternatingCurrentCharging: {
    title: 'Laden mit Wechselstrom (AC)',
    question: 'Lädt das Auto an Wallbox oder Ladesäule?',
    hint: 'Schließ es für ein paar Minuten an. Der Stecker muss verriegeln, und das Laden soll ohne Fehlermeldung mit der erwarteten Leistung laufen.',
  },
  directCurrentCharging: {
    title: 'Schnellladen (DC)',
    question: 'Funktioniert das Schnellladen?',
    hint: 'Halte kurz an einem Schnelllader, wenn das Auto den Anschluss hat. Eine kalte oder fast volle Batterie lädt von Natur aus langsamer.',
  },
  afterDrive: {
    title: 'Temperatur und Dichtheit danach',
    question: 'Ist nach der Fahrt alles trocken und normal warm?',
    hint: 'Die Anzeige darf keine Überhitzung melden. Sieh noch einmal unter die Haube und unter das Auto, ohne heiße Teile anzufassen.',
  },
}
