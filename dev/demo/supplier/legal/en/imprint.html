<h2>Provider</h2>
<p>Arnika Energie GmbH<br />Musterstraße 12<br />10115 Berlin</p>
<p>
  Managing director: Erika Mustermann<br />Amtsgericht Charlottenburg, HRB
  000000 B<br />VAT ID: DE123456789
</p>
<h2>Contact</h2>
<p>Phone: +49 30 23125 100<br />E-mail: hallo@arnika.example</p>
<h2>Regulator</h2>
<p>Bundesnetzagentur, Tulpenfeld 4, 53113 Bonn</p>
<h2>Dispute resolution</h2>
<p>
  We take part in the proceedings of Schlichtungsstelle Energie e. V.,
  Friedrichstraße 133, 10117 Berlin, as the law requires.
</p>
