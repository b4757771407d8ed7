<h2>Dein Recht</h2>
<p>
  Du kannst deinen Vertrag innerhalb von 14 Tagen ab dem Tag des
  Vertragsschlusses widerrufen. Einen Grund musst du nicht nennen.
</p>
<h2>So widerrufst du</h2>
<p>
  Wähle im Profil der App „Vertrag widerrufen“; wir bestätigen dir Datum und
  Uhrzeit sofort per E-Mail. Du kannst auch eine eindeutige Erklärung an die
  Arnika Energie GmbH, Musterstraße 12, 10115 Berlin, hallo@arnika.example, +49
  30 23125 100, richten. Es genügt, sie vor Ablauf der Frist abzusenden.
</p>
<h2>Was danach passiert</h2>
<p>
  Wir erstatten dir kostenlos, was du gezahlt hast. Hast du einen Lieferbeginn
  innerhalb der Widerrufsfrist verlangt, zahlst du für den bis zum Widerruf
  gelieferten Strom.
</p>
<h2>Ein Formular, das du nutzen kannst</h2>
<p>Ich widerrufe meinen Vertrag über die Lieferung von Strom.</p>
<ul>
  <li>Bestellt am:</li>
  <li>Name:</li>
  <li>Anschrift:</li>
  <li>Datum, auf Papier mit Unterschrift:</li>
</ul>
