<h2>Wer verantwortlich ist</h2>
<p>Arnika Energie GmbH, Musterstraße 12, 10115 Berlin, hallo@arnika.example.</p>
<h2>Was wir speichern und wozu</h2>
<p>
  Um deinen Vertrag zu erfüllen (Art. 6 Abs. 1 Buchst. b DSGVO), speichern wir:
</p>
<ul>
  <li>deinen Namen, deine E-Mail-Adresse, Lieferadresse und Zahlungsart,</li>
  <li>Zählerstände, Fotos und Verbrauchswerte deines Smart Meters,</li>
  <li>Rechnungen, Zahlungen, Empfehlungen und Shop-Bestellungen,</li>
  <li>deinen Chat mit unserem Support,</li>
  <li>Zustand und Einstellungen der Geräte, die du verbindest.</li>
</ul>
<p>Die App enthält keine Werbung und kein Tracking.</p>
<h2>Wer Daten erhält</h2>
<p>
  Dein bisheriger Anbieter, der Netz- und der Messstellenbetreiber sowie unsere
  Bank oder unser Kartendienstleister erhalten, was sie für ihre Aufgabe
  brauchen. Ein Solarpartner erhält deine Kontaktdaten nur mit deiner
  Einwilligung.
</p>
<h2>Wie lange wir sie aufbewahren</h2>
<p>
  Bis du dein Konto löschst. Verträge, Rechnungen und Zahlungsbelege samt den
  verwendeten Konten und Mandaten bewahren wir so lange auf, wie es das Steuer-
  und Handelsrecht verlangt.
</p>
<h2>Deine Rechte</h2>
<p>
  Im Profil der App kannst du deine Daten berichtigen, exportieren und dein
  Konto löschen. Außerdem kannst du der Verarbeitung widersprechen, sie
  einschränken lassen, eine Einwilligung widerrufen und dich bei einer
  Datenschutzbehörde beschweren.
</p>
