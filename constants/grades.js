// In ascending order, one school year apart. The ids are stored in the database and in backups.
export const GRADES = [
  { id: "age0", label: "0歳児" },
  { id: "age1", label: "1歳児" },
  { id: "age2", label: "2歳児" },
  { id: "age3", label: "年少" },
  { id: "age4", label: "年中" },
  { id: "age5", label: "年長" },
  { id: "elementary1", label: "小学1年" },
  { id: "elementary2", label: "小学2年" },
  { id: "elementary3", label: "小学3年" },
  { id: "elementary4", label: "小学4年" },
  { id: "elementary5", label: "小学5年" },
  { id: "elementary6", label: "小学6年" },
  { id: "juniorHigh1", label: "中学1年" },
  { id: "juniorHigh2", label: "中学2年" },
  { id: "juniorHigh3", label: "中学3年" }
];
