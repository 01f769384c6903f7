title:
  en: Tax refund
  tr: KDV iadesi
summary:
  en: Claim back VAT on shopping in the city
  tr: Yurt dışında yaşayanlar için tax free
body:
  en: |
    <p>If your purchases are in a hold bag, get the form stamped by customs <strong>before you drop
    the bag</strong>.</p>
    <h2>Who can claim</h2>
    <p>People who live abroad and have spent no more than six months in Türkiye. Ask the shop about
    the current minimum spend.</p>
    <h2>How to claim</h2>
    <ol>
      <li>Ask for a tax-free form when you pay in the shop.</li>
      <li>Have it stamped by customs within three months of the invoice date. Show the goods, the
      form, the invoice, your passport and your boarding pass.</li>
      <li>Hand in the stamped form and take the refund in cash or to a card.</li>
    </ol>
    <h2>Where to get the stamp</h2>
    <table>
      <thead><tr><th>Goods are in</th><th>Go to</th></tr></thead>
      <tbody>
        <tr><td>A hold bag</td><td>The customs point in the check-in hall; follow the signs</td></tr>
        <tr><td>Hand luggage</td><td>The customs office just after passport control</td></tr>
      </tbody>
    </table>
    <p>Allow extra time for queues. The
    <a href="https://www.istairport.com/en/passenger/flight/important-information/tax-refund">airport's tax refund page</a>
    has more.</p>
  tr: |
    <p>Aldığınız ürünler uçak altına vereceğiniz bagajdaysa formu <strong>bagajı teslim etmeden
    önce</strong> gümrüğe onaylatın.</p>
    <h2>Kimler yararlanabilir?</h2>
    <p>Yurt dışında yaşayan ve Türkiye'de altı aydan uzun kalmamış olan yolcular. Güncel asgari
    alışveriş tutarını mağazaya sorun.</p>
    <h2>İade nasıl alınır?</h2>
    <ol>
      <li>Mağazada ödeme yaparken tax free formu isteyin.</li>
      <li>Formu, fatura tarihinden itibaren üç ay içinde gümrüğe onaylatın. Ürünleri, formu,
      faturayı, pasaportunuzu ve biniş kartınızı gösterin.</li>
      <li>Onaylı formu teslim edin; iadeyi nakit olarak ya da kartınıza alın.</li>
    </ol>
    <h2>Onay nerede alınır?</h2>
    <table>
      <thead><tr><th>Ürünlerin yeri</th><th>Başvuru noktası</th></tr></thead>
      <tbody>
        <tr><td>Uçak altı bagajı</td><td>Check-in salonundaki gümrük noktası; tabelaları izleyin</td></tr>
        <tr><td>El bagajı</td><td>Pasaport kontrolünün hemen ardındaki gümrük ofisi</td></tr>
      </tbody>
    </table>
    <p>Sıra olabileceği için fazladan zaman ayırın. Ayrıntılar
    <a href="https://www.istairport.com/en/passenger/flight/important-information/tax-refund">havalimanının vergi iadesi sayfasındadır</a>.</p>
photoKeys:
  - city-grand-bazaar
updatedAt: "2027-01-09T12:00:00+03:00"
