// Each row: code, English name, Korean name, initials, and anything further.

/** Brands whose bookings arrive from the channel that they are listed under. */
export const SOLD_THROUGH = {
  yanolja: [
    [
      "gmarket",
      "Gmarket",
      "G마켓",
      "GM",
      { aliases: ["이베이_G마켓", "지마켓"] },
    ],
    [
      "privia",
      "Privia",
      "프리비아",
      "PV",
      { aliases: ["타이드스퀘어_프리비아"] },
    ],
    ["triple", "Triple", "트리플", "TP"],
  ],
  expedia: [
    ["hotels-com", "Hotels.com", "호텔스닷컴", "H"],
    ["orbitz", "Orbitz", "오르비츠", "OB"],
    ["travelocity", "Travelocity", "트래블로시티", "TC"],
    ["wotif", "Wotif", "워티프", "WT"],
    ["hotwire", "Hotwire", "핫와이어", "HW"],
    ["cheaptickets", "CheapTickets", "칩티켓", "CT"],
    ["ebookers", "ebookers", "이부커스", "EB"],
    ["egencia", "Egencia", "이젠시아", "EG"],
    [
      "expedia-affiliate",
      "Expedia Affiliate Network",
      "익스피디아 제휴 네트워크",
      "EAN",
      { aliases: ["EAN"] },
    ],
    [
      "amex-travel",
      "American Express Travel",
      "아멕스 트래블",
      "AX",
      { aliases: ["Amex Travel"] },
    ],
  ],
};

/** Channels that offer a calendar link, of which we know no more than that. */
export const WITH_CALENDAR = [
  ["stayz", "Stayz", "스테이즈", "SZ", { dialect: "vrbo" }],
  ["bookabach", "Bookabach", "북어배치", "BB", { dialect: "vrbo" }],
  ["tujia", "Tujia", "투지아", "TJ", { aliases: ["途家"] }],
  [
    "misterbnb",
    "misterb&b",
    "미스터비앤비",
    "MB",
    { aliases: ["misterbandb"] },
  ],
  ["plum-guide", "Plum Guide", "플럼 가이드", "PG"],
  ["houfy", "Houfy", "하우피", "HF"],
  ["holidu", "Holidu", "홀리두", "HD"],
  ["homestay", "Homestay.com", "홈스테이닷컴", "HS"],
  ["whimstay", "Whimstay", "윔스테이", "WS"],
  [
    "gites-de-france",
    "Gîtes de France",
    "지트 드 프랑스",
    "GF",
    { aliases: ["Gites de France"] },
  ],
  ["holiday-houses", "Holiday Houses", "홀리데이 하우스", "HH"],
  ["houses-of-europe", "Houses of Europe", "하우스 오브 유럽", "HE"],
  ["naturistbnb", "NaturistBnB", "내추리스트비앤비", "NB"],
  ["dubizzle", "dubizzle", "두비즐", "DZ"],
  ["apartment-at", "Apartment.at", "아파트먼트닷에이티", "AP"],
  ["morningcroissant", "MorningCroissant", "모닝크루아상", "MC"],
  ["inter-villa", "Inter-Villa", "인터빌라", "IV"],
];

/** Channels whose layouts we have not seen: the general reader and the column picker serve them. */
export const GENERAL_IN_KOREA = [
  ["ddnayo", "Ddnayo", "떠나요", "DD", { commissionPct: 13, color: "#4d7c0f" }],
  [
    "coupang",
    "Coupang Travel",
    "쿠팡 트래블",
    "CP",
    { aliases: ["쿠팡트래블", "쿠팡"] },
  ],
  [
    "kakao",
    "KakaoTalk Booking",
    "카카오톡 예약하기",
    "KK",
    { aliases: ["카카오 예약"] },
  ],
  ["coolstay", "Coolstay", "꿀스테이", "CS"],
  ["tripbtoz", "Tripbtoz", "트립비토즈", "TB"],
  ["11st", "11Street", "11번가", "11"],
  ["auction", "Auction", "옥션", "AU"],
  [
    "interpark",
    "Interpark Tour",
    "인터파크 투어",
    "IP",
    { aliases: ["인터파크투어", "인터파크"] },
  ],
  ["myrealtrip", "MyRealTrip", "마이리얼트립", "MR"],
  ["tourvis", "Tourvis", "투어비스", "TV"],
  ["allmytour", "Allmytour", "올마이투어", "AM"],
  ["hotelpass", "Hotelpass", "호텔패스", "HP"],
  ["hotelnjoy", "Hotelnjoy", "호텔엔조이", "HJ"],
  ["webtour", "Webtour", "웹투어", "WB"],
  ["wehome", "Wehome", "위홈", "WH"],
  ["mrmention", "MrMention", "미스터멘션", "MM"],
  ["banlife", "Banlife", "반려생활", "BL"],
  ["campingtalk", "CampingTalk", "캠핑톡", "CK"],
  ["enkostay", "Enkostay", "엔코스테이", "EK"],
];

export const GENERAL_ABROAD = [
  ["klook", "Klook", "클룩", "KL", { domains: ["klook.com"] }],
  ["tiket", "Tiket.com", "티켓닷컴", "TK", { domains: ["tiket.com"] }],
  [
    "makemytrip",
    "MakeMyTrip",
    "메이크마이트립",
    "MT",
    { domains: ["makemytrip.com"] },
  ],
  ["rakuten-oyado", "Rakuten Oyado", "라쿠텐 오야도", "RO"],
  ["glamping-hub", "Glamping Hub", "글램핑 허브", "GH", { commissionPct: 4 }],
];
