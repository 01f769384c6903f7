title:
  en: Health and pharmacies
  tr: Sağlık ve eczaneler
summary:
  en: A 24-hour clinic and where to buy medicine
  tr: "24 saat açık klinik ve eczanelerin yeri"
body:
  en: |
    <p>In an emergency, alert the nearest member of staff or dial <strong>112</strong>. For anything
    else, the airport has a <strong>24-hour clinic</strong>, which charges for treatment. Ask at an
    information desk or call <a href="tel:+904441442">+90 444 1 442</a>.</p>
    <h2>Pharmacies</h2>
    <ul>
      <li><strong>Check-in hall:</strong> two pharmacies.</li>
      <li><strong>Arrivals floor:</strong> one pharmacy.</li>
      <li><strong>After passport control:</strong> maps from late 2026 show pharmacies near passport
      control and on the way to pier F, though older airport guidance lists none. If you cannot find
      one, an information desk can arrange a delivery.</li>
    </ul>
    <p>If a medicine is essential, buy it before passport control.</p>
    <h2>Travelling with medicines</h2>
    <ul>
      <li>Bring a prescription or medical report for security, especially for liquids over 100
      ml.</li>
      <li>There are medicine fridges near gates <strong>A2A, C4 and E4</strong>, and near the lifts
      to pier D.</li>
    </ul>
  tr: |
    <p>Acil bir durumda en yakın görevliye haber verin ya da <strong>112</strong>'yi arayın. Diğer
    sağlık sorunları için havalimanında <strong>24 saat açık</strong>, ücretli bir klinik vardır.
    Danışmaya başvurun ya da <a href="tel:+904441442">+90 444 1 442</a> numarasını arayın.</p>
    <h2>Eczaneler</h2>
    <ul>
      <li><strong>Check-in salonu:</strong> iki eczane.</li>
      <li><strong>Gelen yolcu katı:</strong> bir eczane.</li>
      <li><strong>Pasaport kontrolünden sonra:</strong> 2026 sonuna ait haritalarda pasaport
      kontrolünün yakınında ve F iskelesi yolunda eczaneler görünüyor; havalimanının daha eski
      bilgilerinde ise bu alanda eczane yok. Bulamazsanız danışma, ilacınızın getirilmesini
      sağlayabilir.</li>
    </ul>
    <p>Mutlaka gereken bir ilacı pasaport kontrolünden önce alın.</p>
    <h2>İlaçla seyahat</h2>
    <ul>
      <li>Özellikle 100 ml'yi aşan sıvı ilaçlar için güvenlikte göstermek üzere reçetenizi veya
      raporunuzu yanınıza alın.</li>
      <li><strong>A2A, C4 ve E4</strong> kapılarının ve D iskelesi asansörlerinin yakınında ilaç
      buzdolapları bulunur.</li>
    </ul>
photoKeys:
  - shop-pharmacy
updatedAt: "2027-01-09T12:00:00+03:00"
