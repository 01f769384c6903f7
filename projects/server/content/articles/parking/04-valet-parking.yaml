title:
  en: Valet parking
  tr: Vale hizmeti
summary:
  en: Leave the car opposite your entrance
  tr: Aracınızı girişin karşısında teslim edin
body:
  en: |
    <p>Hand over your car on <strong>level P6</strong>, opposite departures, and collect it on
    <strong>level P3</strong>, opposite arrivals.</p>
    <h2>Valet points</h2>
    <table>
      <thead><tr><th>Block</th><th>Drop off</th><th>Collect</th></tr></thead>
      <tbody>
        <tr><td>Purple</td><td>P6, opposite entrance 3</td><td>P3, opposite door 9</td></tr>
        <tr><td>Red</td><td>P6, opposite entrance 5</td><td>P3, opposite door 13</td></tr>
      </tbody>
    </table>
    <p>You can also leave the car at the CIP entrance.</p>
    <h2>What it costs</h2>
    <p>The valet fee is added to the normal parking charge. It was 350 TL around 2024, so expect to
    pay more now. Check the
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">airport's parking page</a>
    or ask before you hand over the keys.</p>
  tr: |
    <p>Aracınızı giden yolcu katının karşısındaki <strong>P6 katında</strong> bırakır, gelen yolcu
    katının karşısındaki <strong>P3 katında</strong> teslim alırsınız.</p>
    <h2>Vale noktaları</h2>
    <table>
      <thead><tr><th>Blok</th><th>Bırakma</th><th>Teslim alma</th></tr></thead>
      <tbody>
        <tr><td>Mor</td><td>P6, 3 numaralı giriş karşısı</td><td>P3, 9 numaralı çıkış karşısı</td></tr>
        <tr><td>Kırmızı</td><td>P6, 5 numaralı giriş karşısı</td><td>P3, 13 numaralı çıkış karşısı</td></tr>
      </tbody>
    </table>
    <p>Aracınızı CIP girişinde de bırakabilirsiniz.</p>
    <h2>Ücret</h2>
    <p>Vale ücreti normal otopark ücretine eklenir. 2024 dolaylarında 350 TL idi; bugün muhtemelen daha yüksektir.
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">Havalimanının otopark sayfasına</a>
    bakın ya da anahtarı vermeden önce görevliye sorun.</p>
mapPoints:
  - lat: 41.258
    lng: 28.7441
    label:
      en: Valet, Purple car park
      tr: Vale, Mor otopark
  - lat: 41.258
    lng: 28.7411
    label:
      en: Valet, Red car park
      tr: Vale, Kırmızı otopark
photoKeys:
  - airport-terminal-aerial
updatedAt: "2027-01-09T12:00:00+03:00"
