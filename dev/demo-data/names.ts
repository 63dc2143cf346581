/** Each group has 6 given names and 6 family names. */
const NAME_GROUPS = [
  [
    'Emma, Oliver, Grace, Henry, Chloe, Samuel',
    "Bennett, Clarke, O'Connor, Hughes, Whitfield, Morgan",
  ],
  [
    'María, José, Lucía, Andrés, Inés, Mateo',
    'de la Cruz, García, Muñoz, Ibáñez, Ortega, Peña',
  ],
  [
    'Aarav, Ananya, Rohan, Meera, Vikram, Kavya',
    'Sharma, Iyer, Patel, Banerjee, Reddy, Kapoor',
  ],
  [
    'Jürgen, Lena, Björn, Annika, Felix, Marlene',
    'Müller, Weiß, Schröder, Becker, Krüger, Hoffmann',
  ],
  [
    'Chinedu, Amara, Kwame, Zuri, Tunde, Nia',
    'Adeyemi, Mensah, Kamau, Eze, Diallo, Ndlovu',
  ],
  [
    'Élodie, François, Anaïs, Théo, Camille, Noël',
    'Lefèvre, Dubois, Moreau, Garçon, Roussel, Bélanger',
  ],
  [
    'Haruto, Yui, Kenji, Sakura, Ren, Aiko',
    'Tanaka, Satō, Watanabe, Kobayashi, Mori, Inoue',
  ],
  [
    'Łukasz, Zofia, Paweł, Małgorzata, Jakub, Agnieszka',
    'Nowak, Wójcik, Kowalczyk, Mazur, Król, Woźniak',
  ],
  [
    'Layla, Omar, Fatima, Yusuf, Noor, Karim',
    'Haddad, Al-Farsi, Mansour, Khalil, Nasser, Rahman',
  ],
  [
    'João, Beatriz, Gonçalo, Luísa, Tiago, Vitória',
    'Gonçalves, Simões, Araújo, Pereira, Magalhães, Costa',
  ],
  ['Wei, Mei, Jun, Xiuying, Hao, Lan', 'Chen, Wang, Li, Zhang, Huang, Wu'],
  [
    'Søren, Åsa, Mikkel, Ingrid, Eirik, Freja',
    'Jørgensen, Sæther, Lindström, Nygård, Holm, Dahl',
  ],
  [
    'Işıl, Çağlar, Elif, Emre, Gül, Barış',
    'Yılmaz, Şahin, Öztürk, Demir, Aydın, Çelik',
  ],
  ['Linh, Minh, Thảo, Đức, Hương, Quân', 'Nguyễn, Trần, Phạm, Lê, Võ, Đặng'],
].map(lists => lists.map(list => list.split(', ')));

/** Names that test a layout: very long, very short, or in another script. */
export const UNUSUAL_NAMES = [
  'María de los Ángeles Fernández de Córdoba y Santa Cruz-Villanueva',
  'Maximilian Alexander Freiherr von Hohenberg-Schwarzenfels',
  'Venkatanarasimharajuvaripeta Lakshminarayanan Subramaniam',
  'Sari',
  '王小明',
  '佐々木 美咲',
  '김서연',
  'Олександра Шевченко',
  'Δημήτρης Παπαδόπουλος',
  'مريم عبد الله',
  'נועה כהן',
  'अर्जुन वर्मा',
  'สมชาย ใจดี',
];

/** Returns a different name for each index below 504. */
export function getPersonName(index: number): string {
  const [givenNames, familyNames] = NAME_GROUPS[index % NAME_GROUPS.length];
  const givenIndex = Math.floor(index / NAME_GROUPS.length);
  const familyIndex = givenIndex + Math.floor(givenIndex / givenNames.length);
  return `${givenNames[givenIndex % givenNames.length]} ${familyNames[familyIndex % familyNames.length]}`;
}
