const words = (text: string) => text.split(/\s+/);

// The lengths, 47 and 43, share no factor, so a name first repeats after 2,021 people.
const GIVEN = words(`Amara Zoë Liam Priya José Hana Marcus Elif Noah Mei Rafael Ingrid Omar Chloé
  Kenji Tessa Dmitri Aaliyah Felix Lucía Arjun Wren Mateo Sana Gus Yara Owen Thandi Luca Maeve Idris
  Bianca Jonah Noor Silas Freya Andre Keiko Emmett Dalia Hugo Simone Tariq June Callum Anika Otis`);
const FAMILY = words(`Okafor Hart Doyle Nair Álvarez Sato Bell Yılmaz Fischer Chen Costa Berg Haddad
  Moreau Tanaka Whitlock Volkov Brooks Novak Romero Mehta Ellery Silva Khan O'Neill Mansour Pryce
  Dlamini Ricci Quinn Bello Ferrari Adler Rahman Boone Nyström Baptiste Nguyen Kim Cohen Park Reyes
  Walsh`);

export const personName = (index: number) =>
  `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`;
