<h2>1. Der Vertrag</h2>
<p>
  Die Arnika Energie GmbH beliefert deinen Haushalt mit Strom aus erneuerbaren
  Quellen. Der Vertrag kommt zustande, wenn wir deine Bestellung per E-Mail
  bestätigen.
</p>
<h2>2. Der Wechsel</h2>
<p>
  Du bevollmächtigst uns, deinen bisherigen Vertrag zu kündigen. Die Lieferung
  beginnt an dem Tag, den der Netzbetreiber bestätigt; er kann nach deinem
  Wunschtermin liegen. Wird der Wechsel abgelehnt, endet dieser Vertrag ohne
  Kosten.
</p>
<h2>3. Preise</h2>
<p>
  Du zahlst einen monatlichen Grundpreis und einen Arbeitspreis je kWh. Alle
  Preise enthalten Steuern, Umlagen und Netzentgelte.
</p>
<p>
  Im dynamischen Tarif ist der Arbeitspreis der Day-Ahead-Börsenpreis der
  jeweiligen Stunde zuzüglich eines festen Anteils. Ohne Preisdeckel ist er nach
  oben nicht begrenzt.
</p>
<h2>4. Abschläge und Abrechnung</h2>
<p>
  An jedem Monatsersten der Lieferzeit buchen wir einen Abschlag ab. Nach
  jeweils zwölf Monaten und zum Vertragsende verrechnen wir deine Abschläge mit
  deinen tatsächlichen Kosten. Die Differenz wird 14 Tage später fällig oder
  erstattet. Lastschriften kündigen wir mindestens einen Tag vorher an.
</p>
<h2>5. Zählerstände</h2>
<p>
  Sofern kein Smart Meter sie übermittelt, nennst du uns den Zählerstand zum
  Lieferbeginn und zum Ende jedes Abrechnungszeitraums. Fehlt ein Endstand nach
  14 Tagen, dürfen wir ihn schätzen.
</p>
<h2>6. Laufzeit und Kündigung</h2>
<p>
  Es gibt keine Mindestlaufzeit. Du kannst jederzeit zum Ende des laufenden
  Monats kündigen, in der App oder in Textform.
</p>
<h2>7. Stromausfälle</h2>
<p>
  Ansprüche wegen einer Störung des Netzes richten sich gegen den Netzbetreiber.
</p>
<h2>8. Beschwerden</h2>
<p>
  Wir beantworten Beschwerden innerhalb von vier Wochen. Können wir nicht
  abhelfen, kannst du dich an die Schlichtungsstelle Energie e. V.,
  Friedrichstraße 133, 10117 Berlin, wenden.
</p>
