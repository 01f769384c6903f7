title:
  en: Left luggage and porters
  tr: Bagaj emanet ve taşıma
summary:
  en: Storage, trolleys and bag wrapping
  tr: Emanet, bagaj arabası ve bagaj kaplama
body:
  en: |
    <p>You can leave bags, for a fee, at <strong>two offices on the arrivals floor</strong> or in
    the <strong>lockers on the departures floor</strong>. Ask the price first, and keep your
    passport, medicines and valuables with you.</p>
    <h2>Help with bags</h2>
    <table>
      <thead><tr><th>Service</th><th>Where</th></tr></thead>
      <tbody>
        <tr><td>Porters</td><td>Entrances 2, 5 and 7, and baggage reclaim</td></tr>
        <tr><td>Bag wrapping</td><td>Entrances 3 and 5</td></tr>
      </tbody>
    </table>
    <p>Trolleys take a refundable deposit. <strong>Keep the QR slip</strong> to get it back.</p>
    <h2>On a layover</h2>
    <p>Ask your airline whether your bags are checked through to your final destination. If they
    are, you have only your hand luggage to store.</p>
  tr: |
    <p>Bagajınızı ücret karşılığında <strong>gelen yolcu katındaki iki emanet noktasına</strong> ya
    da <strong>giden yolcu katındaki kilitli dolaplara</strong> bırakabilirsiniz. Ücreti önceden
    sorun; pasaportunuzu, ilaçlarınızı ve değerli eşyalarınızı yanınıza alın.</p>
    <h2>Bagaj hizmetleri</h2>
    <table>
      <thead><tr><th>Hizmet</th><th>Konum</th></tr></thead>
      <tbody>
        <tr><td>Bagaj taşıma</td><td>2, 5 ve 7 numaralı girişler ile bagaj alım salonu</td></tr>
        <tr><td>Bagaj kaplama</td><td>3 ve 5 numaralı girişler</td></tr>
      </tbody>
    </table>
    <p>Bagaj arabaları depozitoludur. Depozitoyu geri almak için <strong>karekodlu fişi
    saklayın</strong>.</p>
    <h2>Aktarmadaysanız</h2>
    <p>Bagajınızın son varış noktanıza kadar gönderilip gönderilmediğini havayolunuza sorun.
    Gönderiliyorsa yalnızca el bagajınızı emanete bırakmanız yeterlidir.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
