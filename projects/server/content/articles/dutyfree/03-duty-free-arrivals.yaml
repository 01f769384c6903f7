title:
  en: Duty-free on arrival
  tr: Varışta duty free
summary:
  en: Shop after landing, before customs
  tr: İnişten sonra, gümrükten önce alışveriş
body:
  en: |
    <p>Arriving from abroad, you can shop at Unifree in the <strong>international arrivals
    area</strong>. Do so before you walk through customs into the public hall. There is an
    electronics shop too, which passengers who stay in transit cannot reach.</p>
    <h2>Main allowances</h2>
    <p>What you buy here counts towards your Turkish customs allowance, along with anything you have
    brought. These limits were published around 2025.</p>
    <table>
      <thead><tr><th>Goods</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Cigarettes</td><td>600</td></tr>
        <tr><td>Alcohol over 22%</td><td>1 litre</td></tr>
        <tr><td>Alcohol up to 22%</td><td>2 litres</td></tr>
        <tr><td>Perfume, cologne, lotion</td><td>600 ml in total</td></tr>
        <tr><td>Chocolate</td><td>1 kg</td></tr>
      </tbody>
    </table>
    <p>The full list is in <strong>Customs allowances</strong>, under Info. Buying a phone? Read
    <strong>Cash, jewellery and phones</strong> first: registering it for Turkish networks is
    expensive.</p>
  tr: |
    <p>Yurt dışından geliyorsanız <strong>dış hatlar geliş alanındaki</strong> Unifree
    mağazalarından alışveriş yapabilirsiniz. Alışverişinizi, gümrükten geçip karşılama salonuna
    çıkmadan önce tamamlayın. Burada bir elektronik mağazası da vardır; transit alanda kalan
    yolcular bu mağazaya ulaşamaz.</p>
    <h2>Başlıca limitler</h2>
    <p>Buradan aldıklarınız, yanınızda getirdiklerinizle birlikte gümrük muafiyetinize sayılır.
    Aşağıdaki limitler 2025 dolaylarında yayımlanmıştır.</p>
    <table>
      <thead><tr><th>Ürün</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Sigara</td><td>600 adet</td></tr>
        <tr><td>Alkolü %22'yi aşan içki</td><td>1 litre</td></tr>
        <tr><td>Alkolü %22'yi aşmayan içki</td><td>2 litre</td></tr>
        <tr><td>Parfüm, kolonya, losyon</td><td>Toplam 600 ml</td></tr>
        <tr><td>Çikolata</td><td>1 kg</td></tr>
      </tbody>
    </table>
    <p>Listenin tamamı Bilgi bölümündeki <strong>Gümrük muafiyetleri</strong> sayfasındadır. Telefon
    alacaksanız önce <strong>Nakit, ziynet ve telefon</strong> sayfasını okuyun; cihazı Türkiye'de
    kaydettirmenin harcı yüksektir.</p>
photoKeys:
  - shop-perfume-bottles
  - shop-chocolates
updatedAt: "2027-01-09T12:00:00+03:00"
