title:
  en: Customs allowances
  tr: Gümrük muafiyetleri
summary:
  en: What you can bring into Türkiye duty-free
  tr: Türkiye'ye vergisiz neler getirebilirsiniz?
body:
  en: |
    <p>Within these limits and with nothing else to declare, take the <strong>green
    channel</strong>. If you are over them or unsure, take the <strong>red channel</strong>. The
    limits are per passenger and were published around 2025.</p>
    <h2>Tobacco and alcohol</h2>
    <table>
      <thead><tr><th>Goods</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Cigarettes</td><td>600</td></tr>
        <tr><td>Cigarillos, up to 3 g each</td><td>100</td></tr>
        <tr><td>Cigars</td><td>50</td></tr>
        <tr><td>Rolling tobacco</td><td>250 g</td></tr>
        <tr><td>Pipe tobacco</td><td>250 g</td></tr>
        <tr><td>Alcohol over 22%</td><td>1 litre</td></tr>
        <tr><td>Alcohol up to 22%</td><td>2 litres</td></tr>
      </tbody>
    </table>
    <p>Do not count on these allowances for anyone under 18.</p>
    <h2>Cosmetics and food</h2>
    <table>
      <thead><tr><th>Goods</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Perfume, cologne, lotion</td><td>600 ml in total</td></tr>
        <tr><td>Skin care or make-up</td><td>5 items</td></tr>
        <tr><td>Tea, coffee, instant coffee</td><td>1 kg each</td></tr>
        <tr><td>Chocolate, sweets</td><td>1 kg each</td></tr>
      </tbody>
    </table>
    <h2>Gifts and other goods</h2>
    <p>Non-commercial goods worth up to <strong>€430</strong> are free of duty, or
    <strong>€150</strong> for under-15s (December 2018 figures). Above that, expect to pay tax.</p>
    <h2>Ask before you pack</h2>
    <p>Meat and dairy products are generally not allowed in, and antiquities are not allowed out.
    The government's <a href="https://gumrukrehberi.gov.tr">customs guide</a>, in Turkish, has the
    current rules.</p>
  tr: |
    <p>Bu limitleri aşmıyorsanız ve beyan edecek başka eşyanız yoksa <strong>yeşil hattan</strong>
    geçin. Aşıyorsanız ya da emin değilseniz <strong>kırmızı hattı</strong> kullanın. Limitler yolcu
    başınadır ve 2025 dolaylarında yayımlanmıştır.</p>
    <h2>Tütün ve alkol</h2>
    <table>
      <thead><tr><th>Ürün</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Sigara</td><td>600 adet</td></tr>
        <tr><td>Sigarillo (tanesi en çok 3 g)</td><td>100 adet</td></tr>
        <tr><td>Puro</td><td>50 adet</td></tr>
        <tr><td>Sarmalık tütün</td><td>250 g</td></tr>
        <tr><td>Pipo tütünü</td><td>250 g</td></tr>
        <tr><td>Alkolü %22'yi aşan içki</td><td>1 litre</td></tr>
        <tr><td>Alkolü %22'yi aşmayan içki</td><td>2 litre</td></tr>
      </tbody>
    </table>
    <p>18 yaşından küçük yolcular için bu muafiyetleri hesaba katmayın.</p>
    <h2>Kozmetik ve gıda</h2>
    <table>
      <thead><tr><th>Ürün</th><th>Limit</th></tr></thead>
      <tbody>
        <tr><td>Parfüm, kolonya, losyon</td><td>Toplam 600 ml</td></tr>
        <tr><td>Cilt bakımı veya makyaj ürünü</td><td>5 adet</td></tr>
        <tr><td>Çay, kahve, hazır kahve</td><td>Her birinden 1 kg</td></tr>
        <tr><td>Çikolata, şekerleme</td><td>Her birinden 1 kg</td></tr>
      </tbody>
    </table>
    <h2>Hediyelik ve diğer eşyalar</h2>
    <p>Ticari nitelikte olmayan eşyalar <strong>430 €</strong>'ya kadar vergiden muaftır; 15
    yaşından küçükler için sınır <strong>150 €</strong>'dur (Aralık 2018 tutarları). Bunun üzeri
    için vergi ödemeniz gerekebilir.</p>
    <h2>Valize koymadan önce sorun</h2>
    <p>Et ve süt ürünlerinin ülkeye sokulmasına, eski eserlerin ise ülkeden çıkarılmasına genel
    olarak izin verilmez. Güncel kurallar resmî
    <a href="https://gumrukrehberi.gov.tr">Gümrük Rehberi</a> sitesindedir.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
