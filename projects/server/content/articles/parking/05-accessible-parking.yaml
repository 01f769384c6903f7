title:
  en: Accessible and family bays
  tr: Engelli ve aile park yerleri
summary:
  en: Reserved bays and electric car charging
  tr: Ayrılmış yerler ve elektrikli araç şarjı
body:
  en: |
    <p>The car parks have <strong>910 accessible bays</strong>. For the shortest way into the
    terminal, use <strong>level P6</strong> for departures or <strong>level P3</strong> for
    arrivals.</p>
    <h2>Disabled travellers</h2>
    <p>Under the terms announced in 2018, disabled people with supporting documents park free for up
    to 15 days. Before you travel, call <a href="tel:+904441442">+90 444 1 442</a> to confirm this
    and ask which documents to bring.</p>
    <p>If you have booked wheelchair assistance, use the call phones outside the terminal
    entrances.</p>
    <h2>Families</h2>
    <p>There are also bays reserved for families. Follow the signs or ask a member of staff.</p>
    <h2>Electric cars</h2>
    <p>The multi-storey is reported to have charging points, but their positions and prices are
    unconfirmed. Call ahead if you depend on one.</p>
  tr: |
    <p>Otoparklarda <strong>910 engelli park yeri</strong> vardır. Terminale en kısa yoldan ulaşmak
    için gidişte <strong>P6 katını</strong>, gelişte <strong>P3 katını</strong> kullanın.</p>
    <h2>Engelli yolcular</h2>
    <p>2018'de duyurulan koşullara göre engelli bireyler, belgelerini göstererek 15 güne kadar
    ücretsiz park edebilir. Yola çıkmadan önce <a href="tel:+904441442">+90 444 1 442</a> numarasını
    arayarak uygulamanın sürdüğünü teyit edin ve gerekli belgeleri öğrenin.</p>
    <p>Tekerlekli sandalye hizmeti talep ettiyseniz terminal girişlerinin önündeki yardım
    telefonlarını kullanın.</p>
    <h2>Aileler</h2>
    <p>Ailelere ayrılmış park yerleri de bulunur. Tabelaları izleyin ya da görevlilere sorun.</p>
    <h2>Elektrikli araçlar</h2>
    <p>Katlı otoparkta şarj noktaları olduğu belirtiliyor; ancak yerleri ve ücretleri doğrulanmış
    değil. Şarj etmeniz şartsa önceden arayıp sorun.</p>
mapPoints:
  - lat: 41.258
    lng: 28.7427
    label:
      en: Multi-storey car park
      tr: Katlı otopark
  - lat: 41.261
    lng: 28.7425
    label:
      en: Terminal
      tr: Terminal
updatedAt: "2027-01-09T12:00:00+03:00"
