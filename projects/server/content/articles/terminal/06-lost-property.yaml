title:
  en: Lost property and help
  tr: Kayıp eşya ve yardım
summary:
  en: Who to ask, and the 24-hour helpline
  tr: Başvuru noktaları ve 24 saat çağrı merkezi
body:
  en: |
    <p>Lost something in the terminal? Call <a href="tel:+904441442">+90 444 1 442</a> or go to the
    lost property office on the departures floor, <strong>past entrance 7, opposite check-in island
    R</strong>. There is also a form on the
    <a href="https://www.istairport.com/en">airport's website</a>.</p>
    <h2>Who to ask</h2>
    <table>
      <thead><tr><th>What is lost</th><th>Ask</th></tr></thead>
      <tbody>
        <tr><td>An item in the terminal</td><td>Lost property office</td></tr>
        <tr><td>A passport or ID card</td><td>Airport police</td></tr>
        <tr><td>An item left on board</td><td>Your airline</td></tr>
        <tr><td>A checked bag</td><td>The handling agent, in the reclaim hall</td></tr>
      </tbody>
    </table>
    <p>The police are in the check-in hall, beside the Paşabahçe shop.</p>
    <h2>A lost child</h2>
    <p>Go to the nearest information desk at once. Staff will make an announcement for a child aged
    15 or under.</p>
    <h2>Any other question</h2>
    <p>The same number is the airport's 24-hour call centre and its WhatsApp line.</p>
  tr: |
    <p>Terminalde bir eşyanızı kaybettiyseniz <a href="tel:+904441442">+90 444 1 442</a> numarasını
    arayın ya da giden yolcu katında, <strong>7 numaralı girişin ilerisinde, R kontuar adasının
    karşısındaki</strong> kayıp eşya ofisine gidin.
    <a href="https://www.istairport.com/en">Havalimanının internet sitesindeki</a> formu da
    doldurabilirsiniz.</p>
    <h2>Nereye başvurmalı?</h2>
    <table>
      <thead><tr><th>Kaybolan</th><th>Başvuru yeri</th></tr></thead>
      <tbody>
        <tr><td>Terminalde kalan eşya</td><td>Kayıp eşya ofisi</td></tr>
        <tr><td>Pasaport veya kimlik</td><td>Havalimanı polisi</td></tr>
        <tr><td>Uçakta unutulan eşya</td><td>Havayolunuz</td></tr>
        <tr><td>Uçak altı bagajı</td><td>Bagaj alım salonundaki yer hizmetleri ofisi</td></tr>
      </tbody>
    </table>
    <p>Polis merkezi check-in salonunda, Paşabahçe mağazasının yanındadır.</p>
    <h2>Çocuğunuz kaybolduysa</h2>
    <p>Hemen en yakın danışmaya gidin. Görevliler 15 yaş ve altındaki çocuklar için anons yapar.</p>
    <h2>Diğer sorularınız için</h2>
    <p>Aynı numara, havalimanının 24 saat açık çağrı merkezi ve WhatsApp hattıdır.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
