title:
  en: Where to park
  tr: Nereye park etmeli?
summary:
  en: The right block and level for your flight
  tr: Uçuşunuza en uygun blok ve kat
body:
  en: |
    <p>The multi-storey car park stands directly opposite the terminal. Head for <strong>level
    P6</strong> if you are flying and <strong>level P3</strong> if you are meeting someone: they
    face the departures and arrivals doors.</p>
    <h2>Choose a block</h2>
    <p>The blocks are named by colour. From west to east:</p>
    <table>
      <thead><tr><th>Block</th><th>Best for</th></tr></thead>
      <tbody>
        <tr><td>Blue</td><td>International flights</td></tr>
        <tr><td>Red</td><td>International flights, entrance 5</td></tr>
        <tr><td>Yellow</td><td>International flights</td></tr>
        <tr><td>Purple</td><td>Entrance 3</td></tr>
        <tr><td>Turquoise</td><td>Domestic flights</td></tr>
      </tbody>
    </table>
    <p>Entrances 1–2 are for domestic flights and 3–7 for international ones. Older guides also
    mention a Green block, so go by the signs. An open-air car park lies behind the multi-storey,
    towards the metro station.</p>
    <h2>Finding your car again</h2>
    <p>The airport has room for 40,000 cars, so photograph your block, level and bay before you walk
    away. If you forget, use the car finder on the
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">airport's parking page</a>.</p>
  tr: |
    <p>Katlı otopark terminalin tam karşısındadır. Uçacaksanız <strong>P6 katına</strong>, yolcu
    karşılayacaksanız <strong>P3 katına</strong> yönelin; bu katlar sırasıyla giden yolcu
    girişlerine ve gelen yolcu çıkışlarına bakar.</p>
    <h2>Blok seçimi</h2>
    <p>Bloklar renklerle adlandırılır. Batıdan doğuya:</p>
    <table>
      <thead><tr><th>Blok</th><th>En uygun olduğu yer</th></tr></thead>
      <tbody>
        <tr><td>Mavi</td><td>Dış hatlar</td></tr>
        <tr><td>Kırmızı</td><td>Dış hatlar, 5 numaralı giriş</td></tr>
        <tr><td>Sarı</td><td>Dış hatlar</td></tr>
        <tr><td>Mor</td><td>3 numaralı giriş</td></tr>
        <tr><td>Turkuaz</td><td>İç hatlar</td></tr>
      </tbody>
    </table>
    <p>1–2 numaralı girişler iç hatlara, 3–7 numaralı girişler dış hatlara ayrılmıştır. Eski
    rehberlerde Yeşil blok da geçer; siz tabelaları esas alın. Katlı otoparkın arkasında, metro
    istasyonu tarafında bir de açık otopark vardır.</p>
    <h2>Aracınızı kolayca bulun</h2>
    <p>Havalimanının otopark kapasitesi 40.000 araçtır; ayrılmadan önce blok, kat ve park yeri
    numaranızın fotoğrafını çekin. Unutursanız
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">havalimanının otopark sayfasındaki</a>
    araç bulma hizmetini kullanabilirsiniz.</p>
mapPoints:
  - lat: 41.258
    lng: 28.7396
    label:
      en: Blue car park
      tr: Mavi otopark
  - lat: 41.258
    lng: 28.7411
    label:
      en: Red car park
      tr: Kırmızı otopark
  - lat: 41.258
    lng: 28.7427
    label:
      en: Yellow car park
      tr: Sarı otopark
  - lat: 41.258
    lng: 28.7441
    label:
      en: Purple car park
      tr: Mor otopark
  - lat: 41.258
    lng: 28.7456
    label:
      en: Turquoise car park
      tr: Turkuaz otopark
  - lat: 41.2564
    lng: 28.7419
    label:
      en: Open-air car park
      tr: Açık otopark
photoKeys:
  - transport-car-park-aerial
updatedAt: "2027-01-09T12:00:00+03:00"
