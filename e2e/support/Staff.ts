import { randomUUID } from 'node:crypto';

import type { Client } from 'pg';

import { getRelativeDate } from '../../dev/mobile/api/dates';

type Columns = Record<string, unknown>;

const getValidity = () => ({ valid_from: getRelativeDate(-7), valid_to: getRelativeDate(10) });

/** Publishes content as the retailer's staff do: by SQL, with amounts in euros. Each insert returns the id. */
export class Staff {
  constructor(private readonly database: Client) {}

  /** Leaves one store, Damson Riverside, which the stub till reports from. */
  async resetContent(): Promise<void> {
    await this.database.query('TRUNCATE stores, offers, coupons, campaigns, rewards, recipes CASCADE');
    await this.insertStore({ code: '0001', name: 'Damson Riverside' });
  }

  insertStore(columns: Columns = {}) {
    return this.insertRow('stores', {
      code: `S${randomUUID().slice(0, 8)}`,
      name: 'Damson Harbour',
      city: 'Hamburg',
      postcode: '20457',
      ...columns,
    });
  }

  insertOffer(columns: Columns = {}) {
    return this.insertRow('offers', {
      product_ref: randomUUID().slice(0, 8),
      store_ids: [],
      title: 'Strawberries',
      category: 'Fruit & veg',
      regular_price: 4,
      offer_price: 3,
      unit_size: 0.5,
      unit: 'kg',
      ...getValidity(),
      ...columns,
    });
  }

  insertCoupon(columns: Columns = {}) {
    return this.insertRow('coupons', {
      title: 'Your whole shop',
      type: 'fixed',
      value: 1,
      ...getValidity(),
      ...columns,
    });
  }

  insertCampaign(columns: Columns = {}) {
    return this.insertRow('campaigns', {
      title: 'Breakfast club',
      type: 'stamps',
      goal: 10,
      bonus_points: 250,
      ...getValidity(),
      ...columns,
    });
  }

  insertReward(columns: Columns = {}) {
    return this.insertRow('rewards', {
      title: 'Free croissant',
      point_cost: 150,
      valid_to: getRelativeDate(30),
      ...columns,
    });
  }

  async insertRecipe(columns: Columns = {}, ingredients: Columns[] = []) {
    const recipeId = await this.insertRow('recipes', {
      title: 'Tomato spaghetti',
      occasion: 'quick',
      minutes: 20,
      servings: 2,
      steps: ['Boil the pasta.'],
      ...columns,
    });
    for (const [index, ingredient] of ingredients.entries()) {
      await this.insertRow('ingredients', { recipe_id: recipeId, position: index + 1, ...ingredient });
    }
    return recipeId;
  }

  private async insertRow(table: string, columns: Columns): Promise<string> {
    const names = Object.keys(columns);
    const placeholders = names.map((_name, index) => `$${index + 1}`);
    const { rows } = await this.database.query(
      `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
      Object.values(columns),
    );
    return rows[0].id;
  }
}
