title:
  en: Reduced mobility
  tr: Hareket kısıtlılığı
summary:
  en: Free wheelchair help and how to book it
  tr: Ücretsiz tekerlekli sandalye hizmeti
body:
  en: |
    <p>Wheelchair assistance is <strong>free</strong> and comes from your airline. Ask for it at
    least <strong>48 hours</strong> before the flight. It is worth booking even if you can manage
    short distances: far gates are about a 20-minute walk.</p>
    <h2>When you arrive</h2>
    <ol>
      <li>Use a call phone outside the terminal entrances to ask for help.</li>
      <li>Go in by <strong>entrance 1, 3 or 7</strong>, which have priority screening and tactile
      paths.</li>
      <li>Wait, or charge a wheelchair, at the quiet service points at check-in islands <strong>B
      and M</strong>.</li>
      <li>Use the priority lanes at passport control.</li>
    </ol>
    <h2>Toilets and changing rooms</h2>
    <p>Every toilet block has an accessible toilet. There are five adult changing rooms: before
    passport control, after it, near gate G3, and in both baggage reclaim halls.</p>
    <h2>Getting here</h2>
    <ul>
      <li><strong>By car:</strong> there are 910 accessible bays. Level P6 faces departures.</li>
      <li><strong>By Havaist:</strong> request an accessible coach on
      <a href="tel:+908508883334">+90 850 888 33 34</a> at least 6 hours before your flight.</li>
      <li><strong>By taxi:</strong> ask the taxi desk for an accessible vehicle on
      <a href="tel:+908507807734">+90 850 780 77 34</a>.</li>
    </ul>
    <h2>Your own wheelchair</h2>
    <p>Turkish Airlines carries it free. Tell your airline in advance if it has a battery.</p>
    <p>For more, see
    <a href="https://www.istairport.com/en/flights/airport-guides/iga-cares-accessibility">iGA Cares</a>
    or call <a href="tel:+904441442">+90 444 1 442</a>.</p>
  tr: |
    <p>Tekerlekli sandalye hizmeti <strong>ücretsizdir</strong> ve havayolunuz tarafından sağlanır.
    Uçuştan en az <strong>48 saat</strong> önce talep edin. Kısa mesafeleri yürüyebilseniz bile
    istemenizde yarar var; uzak kapılara yürümek yaklaşık 20 dakika sürer.</p>
    <h2>Havalimanına geldiğinizde</h2>
    <ol>
      <li>Terminal girişlerinin önündeki yardım telefonlarından destek isteyin.</li>
      <li>Öncelikli güvenlik geçişi ve hissedilebilir yüzeyi olan <strong>1, 3 veya 7 numaralı
      girişi</strong> kullanın.</li>
      <li><strong>B ve M</strong> kontuar adalarındaki sessiz hizmet noktalarında bekleyebilir,
      akülü sandalyenizi şarj edebilirsiniz.</li>
      <li>Pasaport kontrolünde öncelikli geçişleri kullanın.</li>
    </ol>
    <h2>Tuvaletler ve bakım odaları</h2>
    <p>Her tuvalet grubunda bir engelli tuvaleti vardır. Yetişkin alt değiştirme odaları beş
    noktadadır: pasaport kontrolünden önce, pasaport kontrolünden sonra, G3 kapısının yakınında ve
    iki bagaj alım salonunda.</p>
    <h2>Ulaşım</h2>
    <ul>
      <li><strong>Özel araçla:</strong> 910 engelli park yeri vardır. P6 katı giden yolcu
      girişlerine bakar.</li>
      <li><strong>Havaist ile:</strong> uçuşunuzdan en az 6 saat önce
      <a href="tel:+908508883334">+90 850 888 33 34</a> numarasından erişilebilir araç isteyin.</li>
      <li><strong>Taksiyle:</strong> <a href="tel:+908507807734">+90 850 780 77 34</a> numaralı
      taksi bankosundan erişilebilir araç isteyin.</li>
    </ul>
    <h2>Kendi tekerlekli sandalyeniz</h2>
    <p>Türk Hava Yolları sandalyenizi ücretsiz taşır. Sandalyeniz akülüyse havayolunuza önceden
    bildirin.</p>
    <p>Ayrıntılar için
    <a href="https://www.istairport.com/en/flights/airport-guides/iga-cares-accessibility">iGA Yanımda</a>
    sayfasına bakın ya da <a href="tel:+904441442">+90 444 1 442</a> numarasını arayın.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
