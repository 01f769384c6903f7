title:
  en: Cash machines and post
  tr: ATM ve postane
summary:
  en: Withdraw lira or send a parcel
  tr: Para çekme ve kargo gönderme noktaları
body:
  en: |
    <p>There is a row of cash machines in the <strong>arrivals hall</strong>, at the international
    end, including Ziraat Bankası, İş Bankası and Halkbank. Maps from late 2026 also show machines
    near gates A7 and G5.</p>
    <h2>Before you withdraw</h2>
    <ul>
      <li>Read the fee on the screen before you confirm.</li>
      <li>If the machine offers to charge you in your own currency, choosing lira usually costs
      less.</li>
      <li>You may not need cash straight away: Havaist coaches take bank cards on board.</li>
    </ul>
    <h2>Post and parcels</h2>
    <p>The <strong>PTT</strong> post office is by check-in island A. UPS and Jetiz Kargo also handle
    parcels on the departures floor; ask at an information desk for directions.</p>
  tr: |
    <p><strong>Gelen yolcu salonunun</strong> dış hatlar tarafında, aralarında Ziraat Bankası, İş
    Bankası ve Halkbank'ın da bulunduğu bankaların ATM'leri yan yanadır. 2026 sonuna ait haritalarda
    A7 ve G5 kapılarının yakınında da ATM görünüyor.</p>
    <h2>Para çekmeden önce</h2>
    <ul>
      <li>Onaylamadan önce ekrandaki işlem ücretini okuyun.</li>
      <li>ATM, tutarı kartınızın para birimine çevirmeyi önerirse Türk lirasını seçmek genellikle
      daha hesaplıdır.</li>
      <li>Hemen nakde ihtiyacınız olmayabilir; Havaist otobüslerinde banka kartı geçer.</li>
    </ul>
    <h2>Posta ve kargo</h2>
    <p><strong>PTT</strong> şubesi A kontuar adasının yanındadır. Giden yolcu katında UPS ve Jetiz
    Kargo da hizmet verir; yerlerini danışmaya sorabilirsiniz.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
