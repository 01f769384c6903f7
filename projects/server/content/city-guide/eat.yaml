title:
  en: Eat
  tr: Yeme içme
summary:
  en: Street food, long breakfasts and baklava
  tr: Sokak lezzetleri, kahvaltı ve baklava
body:
  en: |
    <p>Short of time? Have a fish sandwich by the water at <strong>Eminönü</strong>, then walk over
    the Galata Bridge for baklava and tea in <strong>Karaköy</strong>. Both are on the T1 tram from
    Sultanahmet.</p>
    <h2>In the street</h2>
    <table>
      <thead><tr><th>Ask for</th><th>What it is</th></tr></thead>
      <tbody>
        <tr><td>Simit</td><td>A sesame-crusted bread ring</td></tr>
        <tr><td>Balık ekmek</td><td>Grilled fish in bread</td></tr>
        <tr><td>Döner</td><td>Meat carved from the spit</td></tr>
        <tr><td>Midye dolma</td><td>Mussels stuffed with rice</td></tr>
        <tr><td>Kumpir</td><td>A loaded baked potato, an Ortaköy favourite</td></tr>
      </tbody>
    </table>
    <h2>At the table</h2>
    <table>
      <thead><tr><th>Ask for</th><th>What it is</th></tr></thead>
      <tbody>
        <tr><td>Kahvaltı</td><td>A breakfast spread to share</td></tr>
        <tr><td>Menemen</td><td>Eggs cooked with tomato and peppers</td></tr>
        <tr><td>Köfte</td><td>Grilled meatballs</td></tr>
        <tr><td>Lahmacun</td><td>Thin flatbread with spiced mince</td></tr>
        <tr><td>Pide</td><td>Boat-shaped bread with toppings</td></tr>
        <tr><td>Meze</td><td>Small plates for a slow evening</td></tr>
      </tbody>
    </table>
    <h2>To finish</h2>
    <p>Try <strong>baklava</strong>, <strong>lokum</strong> (Turkish delight) or
    <strong>künefe</strong>, a hot cheese pastry in syrup. Order Turkish coffee <em>sade</em> (no
    sugar), <em>orta</em> (medium) or <em>şekerli</em> (sweet). In winter, look for
    <strong>salep</strong>, a hot milk drink with cinnamon.</p>
    <p>Sesame and nuts are everywhere, so ask if you have an allergy.</p>
    <h2>Staying in the terminal?</h2>
    <p>On the international side, try Cuisine Anatolia for a meal, Simit Sarayı for simit and Çay
    Saati for tea.</p>
  tr: |
    <p>Vaktiniz azsa <strong>Eminönü</strong>'nde deniz kenarında balık ekmek yiyin, ardından Galata
    Köprüsü'nden yürüyerek <strong>Karaköy</strong>'e geçip baklava ve çay molası verin. İkisine de
    Sultanahmet'ten T1 tramvayıyla gidilir.</p>
    <h2>Sokakta</h2>
    <table>
      <thead><tr><th>Lezzet</th><th>Nedir?</th></tr></thead>
      <tbody>
        <tr><td>Simit</td><td>Bol susamlı, çıtır halka</td></tr>
        <tr><td>Balık ekmek</td><td>Ekmek arası ızgara balık</td></tr>
        <tr><td>Döner</td><td>Şişten ince ince kesilen et</td></tr>
        <tr><td>Midye dolma</td><td>İç pilavlı midye</td></tr>
        <tr><td>Kumpir</td><td>Ortaköy'ün bol malzemeli fırın patatesi</td></tr>
      </tbody>
    </table>
    <h2>Sofrada</h2>
    <table>
      <thead><tr><th>Lezzet</th><th>Nedir?</th></tr></thead>
      <tbody>
        <tr><td>Kahvaltı</td><td>Paylaşmalık serpme sofra</td></tr>
        <tr><td>Menemen</td><td>Domatesli, biberli yumurta</td></tr>
        <tr><td>Köfte</td><td>Izgaranın klasiği</td></tr>
        <tr><td>Lahmacun</td><td>İnce hamur üstünde baharatlı kıyma</td></tr>
        <tr><td>Pide</td><td>Kayık biçiminde, çeşit çeşit malzemeli</td></tr>
        <tr><td>Meze</td><td>Uzun akşamların küçük tabakları</td></tr>
      </tbody>
    </table>
    <h2>Yemeğin üstüne</h2>
    <p><strong>Baklava</strong>, <strong>lokum</strong> ya da sıcak, peynirli ve şerbetli
    <strong>künefeyi</strong> deneyin. Türk kahvenizi <em>sade</em>, <em>orta</em> veya
    <em>şekerli</em> söyleyin. Kışın tarçınlı, sıcak bir <strong>salep</strong> iyi gider.</p>
    <p>Susam ve kuruyemiş pek çok tarifte bulunur; alerjiniz varsa mutlaka sorun.</p>
    <h2>Terminalde kalıyorsanız</h2>
    <p>Dış hatlarda yemek için Cuisine Anatolia'ya, simit için Simit Sarayı'na, çay için Çay
    Saati'ne uğrayabilirsiniz.</p>
photoKeys:
  - turkish-breakfast
  - turkish-simit
  - turkish-lahmacun
  - turkish-baklava-pistachio
  - turkish-tea
updatedAt: "2027-01-09T12:00:00+03:00"
