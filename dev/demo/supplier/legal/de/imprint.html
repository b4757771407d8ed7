<h2>Anbieter</h2>
<p>Arnika Energie GmbH<br />Musterstraße 12<br />10115 Berlin</p>
<p>
  Geschäftsführung: Erika Mustermann<br />Amtsgericht Charlottenburg, HRB 00000
  B<br />USt-IdNr.: DE123456789
</p>
<h2>Kontakt</h2>
<p>Telefon: +49 30 23125 100<br />E-Mail: hallo@arnika.example</p>
<h2>Aufsichtsbehörde</h2>
<p>Bundesnetzagentur, Tulpenfeld 4, 53113 Bonn</p>
<h2>Streitbeilegung</h2>
<p>
  Wir nehmen, wie gesetzlich vorgeschrieben, an Verfahren der Schlichtungsstelle
  Energie e. V., Friedrichstraße 133, 10117 Berlin, teil.
</p>
