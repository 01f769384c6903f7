title:
  en: What to buy
  tr: Ne alınır?
summary:
  en: From Turkish delight to luxury boutiques
  tr: Lokumdan lüks butiklere
body:
  en: |
    <p>For a last-minute present, start at <strong>Old Bazaar</strong> in the Bosphorus zone: it has
    Turkish delight, scarves and gifts in one place.</p>
    <h2>From Türkiye</h2>
    <table>
      <thead><tr><th>For</th><th>Try</th></tr></thead>
      <tbody>
        <tr><td>Turkish delight, baklava</td><td>Old Bazaar, Hafız Mustafa</td></tr>
        <tr><td>Jewellery</td><td>Atasay, Zen Pırlanta</td></tr>
        <tr><td>Clothes</td><td>Mavi, İpekyol, D'S Damat</td></tr>
        <tr><td>Books</td><td>D&amp;R</td></tr>
      </tbody>
    </table>
    <p>These are all on the international side. Paşabahçe sells glassware in the check-in hall, and
    domestic passengers have Malatya Pazarı for dried fruit and nuts.</p>
    <h2>Luxury boutiques</h2>
    <p>Most stand together just beyond passport control.</p>
    <ul>
      <li><strong>Fashion and leather:</strong> Louis Vuitton, Hermès, Gucci, Prada, Dior, Fendi,
      Bottega Veneta, Saint Laurent and Loro Piana.</li>
      <li><strong>Watches and jewellery:</strong> Bulgari, Cartier and Omega.</li>
    </ul>
    <p>Search for a name in Shop &amp; Dine to see where it is. Before buying food, check what your
    destination lets you bring in.</p>
  tr: |
    <p>Son dakika hediyesi arıyorsanız Boğaz bölgesindeki <strong>Old Bazaar</strong> ile başlayın;
    lokum, şal ve hediyelik eşyayı bir arada bulursunuz.</p>
    <h2>Türkiye'den</h2>
    <table>
      <thead><tr><th>Ne?</th><th>Nerede?</th></tr></thead>
      <tbody>
        <tr><td>Lokum, baklava</td><td>Old Bazaar, Hafız Mustafa</td></tr>
        <tr><td>Mücevher</td><td>Atasay, Zen Pırlanta</td></tr>
        <tr><td>Giyim</td><td>Mavi, İpekyol, D'S Damat</td></tr>
        <tr><td>Kitap</td><td>D&amp;R</td></tr>
      </tbody>
    </table>
    <p>Bu mağazaların hepsi dış hatlardadır. Cam eşya için check-in salonundaki Paşabahçe'ye, kuru
    meyve ve kuruyemiş için iç hatlardaki Malatya Pazarı'na uğrayabilirsiniz.</p>
    <h2>Lüks butikler</h2>
    <p>Çoğu, pasaport kontrolünün hemen ilerisinde yan yanadır.</p>
    <ul>
      <li><strong>Moda ve deri:</strong> Louis Vuitton, Hermès, Gucci, Prada, Dior, Fendi, Bottega
      Veneta, Saint Laurent ve Loro Piana.</li>
      <li><strong>Saat ve mücevher:</strong> Bulgari, Cartier ve Omega.</li>
    </ul>
    <p>Bir mağazanın yerini görmek için adını Mağaza &amp; Yemek sekmesinde arayın. Gıda almadan
    önce gideceğiniz ülkenin nelere izin verdiğini kontrol edin.</p>
photoKeys:
  - turkish-baklava-pistachio
  - turkish-lokum
  - shop-bag-teal
updatedAt: "2027-01-09T12:00:00+03:00"
