- name: PTT
  description:
    en: The post office, beside check-in island A.
    tr: A kontuar adasının yanındaki postane.
  outlets:
    - id: ptt
      zone: departures_hall
      floor: 2
      photoKeys: [airport-international-departures-hall, airport-terminal-aerial]
